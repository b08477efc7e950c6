/** Exports the production entry as Hermes bytecode, and checks its content and size. */
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { z } from 'zod';

import { runExpo } from './run-expo';

const PLATFORMS = ['ios', 'android'] as const;
const MAX_BYTE_COUNT = 6_500_000;
const HERMES_MAGIC_NUMBER = 0x1f1903c103bc1fc6n;

const metadataSchema = z.object({
  fileMetadata: z.record(
    z.enum(PLATFORMS),
    z.object({ bundle: z.string(), assets: z.array(z.object({ ext: z.string() })) }),
  ),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function readJson(filePath: string): unknown {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

/** Prints the size of the platform's bundle, and returns its violations. */
function checkBundle(outputDirectory: string, platform: (typeof PLATFORMS)[number]): string[] {
  const metadata = metadataSchema.parse(readJson(path.join(outputDirectory, 'metadata.json')));
  const bundlePath = path.join(outputDirectory, metadata.fileMetadata[platform].bundle);
  // Each source is a path from the repository root.
  const { sources } = sourceMapSchema.parse(readJson(`${bundlePath}.map`));
  const byteCount = statSync(bundlePath).size;
  console.log(`${platform}: ${formatMegabytes(byteCount)}, ${sources.length} modules`);

  const violations = sources
    .filter((source) => source.startsWith('/dev/'))
    .map((source) => `contains ${source}`);
  if (!sources.includes('/index.ts')) violations.push('does not list /index.ts as a source');
  if (readFileSync(bundlePath).readBigUInt64LE() !== HERMES_MAGIC_NUMBER) {
    violations.push('is not Hermes bytecode');
  }
  if (!metadata.fileMetadata[platform].assets.some(({ ext }) => ext === 'ttf')) {
    violations.push('has no font assets');
  }
  if (byteCount > MAX_BYTE_COUNT) violations.push(`exceeds ${formatMegabytes(MAX_BYTE_COUNT)}`);
  return violations.map((violation) => `The ${platform} bundle ${violation}`);
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'quoin-bundle-'));
try {
  const platformArgs = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  runExpo(['export', ...platformArgs, '--source-maps', '--output-dir', outputDirectory]);
  for (const violation of PLATFORMS.flatMap((platform) => checkBundle(outputDirectory, platform))) {
    console.error(violation);
    process.exitCode = 1;
  }
} finally {
  rmSync(outputDirectory, { recursive: true });
}
