import { execFileSync } from 'node:child_process';

/** Runs the Expo CLI in `directory` without a network or prompts. Throws when it fails. */
export function runExpo(args: string[], directory = '.'): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: directory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'inherit',
  });
}
