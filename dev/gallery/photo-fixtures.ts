import type { Attachment } from '@/domain/attachment';
import type { FileStorage } from '@/platform/file-storage';

const PALETTES = [
  { wall: '#e9dcc3', table: '#b99563' },
  { wall: '#cfe0dc', table: '#5f8a83' },
  { wall: '#f1d5cd', table: '#a9645a' },
  { wall: '#d5d9ea', table: '#666f9e' },
];

function createPhoto(id: string): Attachment {
  const localPath = `gallery/${id}`;
  return {
    id,
    localPath,
    mime: 'image/png',
    width: 400,
    height: 300,
    uploadedUrl: null,
    uploadId: null,
  };
}

export const PHOTOS = PALETTES.map((_palette, index) => createPhoto(`loaf-${index}`));

export const MISSING_PHOTO = createPhoto('missing');

export function drawLoaf(paletteIndex: number): string {
  const { wall, table } = PALETTES[paletteIndex]!;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="400" height="300">
    <path fill="${wall}" d="M0 0h400v300H0z"/><path fill="${table}" d="M0 210h400v90H0z"/>
    <ellipse cx="200" cy="170" rx="130" ry="70" fill="#a9622c"/>
    <path d="m140 180 25-50m20 55 30-60m25 58 25-48" stroke="#f6e3b8" stroke-width="11" stroke-linecap="round"/>
  </svg>`;
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}

/** Resolves the paths of `PHOTOS` without storing a file. */
export function addPhotoFixtures(files: FileStorage): FileStorage {
  return {
    ...files,
    resolveUri(path) {
      const index = PHOTOS.findIndex((photo) => photo.localPath === path);
      return index === -1 ? files.resolveUri(path) : drawLoaf(index);
    },
  };
}
