import { FAMILY_LABELS, type LocalModel } from '@/domain/local-model';

const megabyteFormat = new Intl.NumberFormat('en', { maximumFractionDigits: 0 });

export function formatMegabytes(sizeMb: number): string {
  return `${megabyteFormat.format(sizeMb)} MB`;
}

export function formatRam(model: LocalModel): string {
  return `${model.minRamMb / 1000} GB`;
}

export function describeRequirements(model: LocalModel): string {
  const parts = [
    FAMILY_LABELS[model.family],
    formatMegabytes(model.sizeMb),
    `${formatRam(model)} RAM`,
  ];
  // A line may break between the parts, but not between a number and its unit.
  return parts.map((part) => part.replaceAll(' ', '\u00a0')).join(' · ');
}

export function describeCapabilities({ projectorFileName, license }: LocalModel): string {
  return `${projectorFileName ? 'Reads photos' : 'Text only'} · ${license ?? 'Imported'}`;
}

export function describeProgress(fraction: number, sizeMb: number): string {
  const receivedMb = megabyteFormat.format(fraction * sizeMb);
  return `${receivedMb} of ${formatMegabytes(sizeMb)} · ${Math.floor(fraction * 100)}%`;
}

export function describeTimeLeft(seconds: number): string {
  if (seconds < 55) return `About ${Math.max(5, Math.ceil(seconds / 5) * 5)} sec left`;
  const minutes = Math.round(seconds / 60);
  return minutes < 90 ? `About ${minutes} min left` : `About ${Math.round(minutes / 60)} hr left`;
}

/** Keeps `http://`, so that the result parses back to `address`. */
export function formatDownloadAddress(address: string): string {
  return address.replace(/^https:\/\//, '');
}
