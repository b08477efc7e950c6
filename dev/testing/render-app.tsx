import { configure, render, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import type { ReactNode } from 'react';

import { SheetHost } from '@/components/sheet/sheet-host';
import { ToastHost } from '@/components/ui/toast';
import { AppProviders } from '@/features/launch/AppProviders';
import type { AppServices } from '@/runtime/app-services';
import type { Runtime } from '@/runtime/create-runtime';
import { useRuntime } from '@/runtime/runtime-context';

import { createTestServices } from './test-services';

configure({ asyncUtilTimeout: 20_000 });

// Real sockets, files and timers update the tree at times that no `act` scope can enclose.
beforeEach(() => void Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false }));

/** The cache's five-minute timers would keep Jest from exiting. */
function disableGarbageCollection({ queryClient }: Runtime): void {
  const { queries, mutations } = queryClient.getDefaultOptions();
  queryClient.setDefaultOptions({
    queries: { ...queries, gcTime: Infinity },
    mutations: { ...mutations, gcTime: Infinity },
  });
}

function RuntimeProbe({ onRuntime }: { onRuntime: (runtime: Runtime) => void }): null {
  onRuntime(useRuntime());
  return null;
}

async function renderInProviders(children: ReactNode, services: AppServices): Promise<Runtime> {
  const onRuntime = jest.fn(disableGarbageCollection);
  render(
    <AppProviders services={services}>
      <RuntimeProbe onRuntime={onRuntime} />
      {children}
    </AppProviders>,
  );
  await waitFor(() => expect(onRuntime).toHaveBeenCalled());
  return onRuntime.mock.calls[0]![0];
}

/** Launches the whole app at `location`. */
export function renderApp(location = '/', services = createTestServices()): Promise<Runtime> {
  const routes = getMockContext('./src/app');
  return renderInProviders(<ExpoRoot context={routes} location={location} />, services);
}

/** Renders one element with the app's providers, sheets and toasts, but no navigator. */
export function renderWithRuntime(
  element: ReactNode,
  services = createTestServices(),
): Promise<Runtime> {
  return renderInProviders(
    <>
      {element}
      <SheetHost />
      <ToastHost />
    </>,
    services,
  );
}
