import { crc32, deflateSync } from 'node:zlib';

const WIDTH = 768;
const HEIGHT = 576;
const HORIZON_Y = 400;
const SUN_RADIUS = 58;
const RIDGE_COUNT = 4;

type Color = [red: number, green: number, blue: number];

const PALETTES: Record<'sky' | 'haze' | 'sun' | 'land', Color>[] = [
  { sky: [86, 104, 168], haze: [255, 190, 150], sun: [255, 244, 214], land: [44, 42, 84] },
  { sky: [112, 178, 204], haze: [250, 236, 204], sun: [255, 255, 244], land: [22, 78, 84] },
  { sky: [196, 92, 92], haze: [255, 208, 128], sun: [255, 248, 220], land: [78, 36, 54] },
  { sky: [16, 24, 62], haze: [104, 124, 184], sun: [240, 242, 255], land: [10, 16, 40] },
];

/** Returns a PNG of hills above a bay. Successive values of `seed` differ in colour and shape. */
export function drawLandscape(seed: number): Buffer {
  const { sky, haze, sun, land } = PALETTES[seed % PALETTES.length]!;
  const sunX = WIDTH * (0.3 + ((seed * 0.17) % 0.4));

  function getSceneColor(x: number, y: number, ridgeYs: number[]): Color {
    const sunDistance = Math.hypot(x - sunX, y - 190);
    let color = mixColors(sky, haze, y / 300);
    color = mixColors(
      color,
      sun,
      Math.max(SUN_RADIUS - sunDistance, 0.5 * Math.exp(-sunDistance / 110)),
    );
    ridgeYs.forEach((ridgeY, index) => {
      const depth = (index + 1.2) / (RIDGE_COUNT + 0.4) - (y - ridgeY) / 700;
      if (y > ridgeY) color = mixColors(color, mixColors(haze, land, depth), y - ridgeY);
    });
    return color;
  }

  // Each row starts with its PNG filter byte, which stays 0.
  const rowByteCount = 1 + WIDTH * 3;
  const pixels = Buffer.alloc(rowByteCount * HEIGHT);
  for (let x = 0; x < WIDTH; x++) {
    const ridgeYs = Array.from({ length: RIDGE_COUNT }, (_, index) => getRidgeY(x, index, seed));
    for (let y = 0; y < HEIGHT; y++) {
      const waterDepth = y - HORIZON_Y;
      const mirroredY =
        HORIZON_Y - waterDepth * 1.5 + Math.sin(y * 0.8 + x * 0.012) * waterDepth * 0.05;
      const color =
        waterDepth < 0
          ? getSceneColor(x, y, ridgeYs)
          : mixColors(getSceneColor(x, mirroredY, ridgeYs), sky, 0.3);
      pixels.set(color, y * rowByteCount + 1 + x * 3);
    }
  }
  return encodePng(pixels);
}

function getRidgeY(x: number, index: number, seed: number): number {
  const phase = seed * 1.7 + index * 2.3;
  const waves = Math.sin(x / 130 + phase) + 0.4 * Math.sin(x / 53 + phase * 2);
  return 250 + index * 40 + waves * (28 - index * 4);
}

function mixColors(from: Color, to: Color, fraction: number): Color {
  const weight = Math.min(1, Math.max(0, fraction));
  return [
    from[0] + (to[0] - from[0]) * weight,
    from[1] + (to[1] - from[1]) * weight,
    from[2] + (to[2] - from[2]) * weight,
  ];
}

function encodePng(pixels: Buffer): Buffer {
  const bitDepthAndRgbType = Buffer.from([8, 2, 0, 0, 0]);
  return Buffer.concat([
    Buffer.from('89504e470d0a1a0a', 'hex'),
    encodeChunk(
      'IHDR',
      Buffer.concat([encodeUint32(WIDTH), encodeUint32(HEIGHT), bitDepthAndRgbType]),
    ),
    encodeChunk('IDAT', deflateSync(pixels)),
    encodeChunk('IEND', Buffer.alloc(0)),
  ]);
}

function encodeChunk(type: string, data: Buffer): Buffer {
  const body = Buffer.concat([Buffer.from(type), data]);
  return Buffer.concat([encodeUint32(data.length), body, encodeUint32(crc32(body))]);
}

function encodeUint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}
