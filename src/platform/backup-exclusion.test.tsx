import { readFileSync } from 'node:fs';

import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

import { excludeFromBackup } from './backup-exclusion';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));

const SWIFT_PATH = 'modules/backup-exclusion/ios/BackupExclusionModule.swift';

test('the function that the Swift module declares is called on iOS only', async () => {
  const source = readFileSync(SWIFT_PATH, 'utf8');
  const moduleName = /\bName\("(\w+)"\)/.exec(source)![1];
  const functionName = /AsyncFunction\("(\w+)"\)/.exec(source)![1]!;
  const nativeFunction = jest.fn();
  jest
    .mocked(requireNativeModule)
    .mockImplementation((name) => name === moduleName && { [functionName]: nativeFunction });

  await excludeFromBackup();

  expect(nativeFunction).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});
