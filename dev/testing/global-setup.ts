import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Points every worker's temporary files at one directory, which is deleted when Jest exits. */
export default function isolateTemporaryFiles(): void {
  const directory = mkdtempSync(join(tmpdir(), 'quoin-tests-'));
  process.env.TMPDIR = directory;
  process.once('exit', () => rmSync(directory, { force: true, recursive: true }));
}
