import { execFileSync } from 'node:child_process';

test('the backup exclusion module is autolinked on iOS', () => {
  const output = execFileSync(
    'npx',
    ['expo-modules-autolinking', 'resolve', '--platform', 'apple', '--json'],
    { encoding: 'utf8' },
  );

  expect((JSON.parse(output) as { modules: unknown[] }).modules).toContainEqual(
    expect.objectContaining({
      pods: [expect.objectContaining({ podName: 'BackupExclusion' })],
      modules: [expect.objectContaining({ class: 'BackupExclusionModule' })],
    }),
  );
});
