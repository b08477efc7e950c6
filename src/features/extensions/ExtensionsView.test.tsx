import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import type { SiteTool } from '@/domain/tool-call';
import { renderWithRuntime } from '@dev/testing/render-app';

import { ExtensionsView, type ExtensionsViewProps } from './ExtensionsView';

function createTool(name: string, unavailableReason: string | null = null): SiteTool {
  return { name, description: '', mutating: true, isDestructive: false, unavailableReason };
}

async function renderView(tools: SiteTool[], props?: Partial<ExtensionsViewProps>): Promise<void> {
  await renderWithRuntime(
    <ExtensionsView
      catalog={{ extensions: [], tools }}
      failure={undefined}
      isOnline
      isRefreshing={false}
      onRefresh={jest.fn()}
      onRescan={jest.fn()}
      siteLabel="Harbor Bakery"
      {...props}
    />,
  );
}

test('pulling down refreshes', async () => {
  const onRefresh = jest.fn();
  await renderView([], { onRefresh });

  screen.UNSAFE_getByType(RefreshControl).props.onRefresh();

  expect(onRefresh).toHaveBeenCalledTimes(1);
});

test('an unavailable tool is marked, with its reason', async () => {
  await renderView([createTool('shop_sync', 'It may change your site.')]);

  expect(screen.getByText('Unavailable')).toBeOnTheScreen();
  expect(screen.getByText('It may change your site.')).toBeOnTheScreen();
});

test('a long tool list shows its end only on request', async () => {
  await renderView(Array.from({ length: 69 }, (_, index) => createTool(`tool_${index}`)));
  expect(screen.queryByText('tool_68')).toBeNull();

  fireEvent.press(screen.getByText('Show all 69 tools'));

  expect(screen.getByText('tool_68')).toBeOnTheScreen();
});
