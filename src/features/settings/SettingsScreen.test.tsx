import { fireEvent, screen } from '@testing-library/react-native';

import { writeTemporaryFile } from '@dev/testing/node-file-storage';
import { renderApp } from '@dev/testing/render-app';
import { createTestServices } from '@dev/testing/test-services';

test('choosing an accent selects it at once', async () => {
  await renderApp('/settings');
  await screen.findByText(/ used$/);

  fireEvent.press(screen.getByRole('radio', { name: 'Teal' }));

  expect(screen.getByRole('radio', { name: 'Teal' })).toBeChecked();
});

test('Clear cache deletes temporary files, and no photo or model file', async () => {
  const services = createTestServices();
  const { files } = services;
  await renderApp('/settings', services);
  await screen.findByText(/ used$/);
  await files.importFile(await writeTemporaryFile('photo'), 'attachments/a.jpg');
  await files.importFile(await writeTemporaryFile('weights'), 'models/a/weights.gguf');
  await files.writeCacheFile('export.md', 'text');

  fireEvent.press(screen.getByText('Clear cache'));
  await screen.findByText('Cache cleared');

  expect(await files.getCacheSize()).toBe(0);
  expect([await files.getSize('attachments'), await files.getSize('models')]).toEqual([5, 7]);
});
