import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { copyFileSync, mkdirSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import express from 'express';

const SQLITE_SOURCE_DIRECTORY = path.join(
  path.dirname(require.resolve('@sqlite.org/sqlite-wasm/package.json')),
  'sqlite-wasm/jswasm',
);
const SQLITE_PUBLIC_DIRECTORY = path.join(__dirname, 'public/sqlite');
const EXPORT_DIRECTORY = path.join(__dirname, 'dist');

/** Metro cannot bundle SQLite's WebAssembly build, so it is served as static files. */
function copySqliteFiles(): void {
  mkdirSync(SQLITE_PUBLIC_DIRECTORY, { recursive: true });
  for (const fileName of ['sqlite3.mjs', 'sqlite3.wasm']) {
    copyFileSync(
      path.join(SQLITE_SOURCE_DIRECTORY, fileName),
      path.join(SQLITE_PUBLIC_DIRECTORY, fileName),
    );
  }
}

/** Runs the Expo CLI on the dev entry. */
export function runExpo(args: string[], env: Record<string, string> = {}): ChildProcess {
  copySqliteFiles();
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: __dirname,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', BROWSER: 'none', ...env },
    stdio: 'inherit',
  });
}

interface Preview {
  url: string;
  close: () => void;
}

/** Exports the preview and serves it on a free port, unless PREVIEW_URL names a running one. */
export async function servePreview(): Promise<Preview> {
  if (process.env.PREVIEW_URL) return { url: process.env.PREVIEW_URL, close: () => undefined };

  const [exitCode] = await once(runExpo(['export', '--platform', 'web']), 'exit');
  if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}`);

  const server = express()
    .use(express.static(EXPORT_DIRECTORY))
    .use((_request, response) => response.sendFile('index.html', { root: EXPORT_DIRECTORY }))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, close: () => void server.close() };
}
