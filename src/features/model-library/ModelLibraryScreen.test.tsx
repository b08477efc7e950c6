import { act, fireEvent, screen } from '@testing-library/react-native';

import type { AppServices } from '@/runtime/app-services';
import { createFakeModelServices } from '@dev/fakes/local-models/fake-model-services';
import { createNodeFileStorage } from '@dev/testing/node-file-storage';
import { renderApp } from '@dev/testing/render-app';
import { createTestServices } from '@dev/testing/test-services';

const NAME = 'LFM2.5 VL 450M';

function createServices(builtInDownloadAddress?: string | null): AppServices {
  const files = createNodeFileStorage();
  const localModels = createFakeModelServices(files, { builtInDownloadAddress, timeScale: 0 });
  return createTestServices({ files, localModels });
}

function findButton(name: string) {
  return screen.findByRole('button', { name });
}

async function pressButton(name: string): Promise<void> {
  const button = await findButton(name);
  await act(async () => fireEvent.press(button));
}

test('a model that does not fit is disabled, with the amount to free', async () => {
  const services = createServices();
  jest.spyOn(services.files, 'getFreeByteCount').mockResolvedValue(3_150_000_000);

  await renderApp('/models', services);

  expect(await findButton('Download Gemma 4 E2B')).toBeDisabled();
  expect(screen.getByText('Free up 1.8 GB to download it')).toBeVisible();
});

test('a model that needs more memory asks before it downloads', async () => {
  const services = createServices();
  const download = jest.spyOn(services.localModels.runner, 'download');
  await renderApp('/models', services);

  await pressButton('Download Gemma 4 E2B');

  expect(await screen.findByText('Gemma 4 E2B may not run here')).toBeVisible();
  await pressButton('Cancel');
  expect(download).not.toHaveBeenCalled();
});

test('on mobile data, Not now starts nothing', async () => {
  const services = createServices();
  const download = jest.spyOn(services.localModels.runner, 'download');
  services.network.setState({ isCellular: true });
  await renderApp('/models', services);

  await pressButton(`Download ${NAME}`);
  await pressButton('Not now');

  expect(download).not.toHaveBeenCalled();
});

test('on mobile data, the download runs once it is allowed', async () => {
  const services = createServices();
  services.network.setState({ isCellular: true });
  await renderApp('/models', services);

  await pressButton(`Download ${NAME}`);
  expect(await screen.findByText(`${NAME} will use about 332 MB of your data.`)).toBeVisible();
  await pressButton('Use mobile data');

  expect(await findButton('Start a chat')).toBeVisible();
});

test('without an address, Download asks for one and then continues', async () => {
  await renderApp('/models', createServices(null));

  await pressButton(`Download ${NAME}`);
  fireEvent.changeText(await screen.findByLabelText('Address'), 'Example.com/models/');
  await pressButton('Save');

  expect(await findButton('Start a chat')).toBeVisible();
  expect(screen.getByText('example.com/models')).toBeVisible();
});

test('offline, downloads are disabled with the reason', async () => {
  const services = createServices();
  services.network.setState({ isOnline: false });

  await renderApp('/models', services);

  expect(await findButton(`Download ${NAME}`)).toBeDisabled();
  expect(screen.getByText('You’re offline')).toBeVisible();
});

test('offline, the reason also shows beside Start a chat', async () => {
  const services = createServices();
  await renderApp('/models', services);
  await pressButton(`Download ${NAME}`);
  await findButton('Start a chat');

  act(() => services.network.setState({ isOnline: false }));

  expect(screen.getByText('You’re offline')).toBeVisible();
});
