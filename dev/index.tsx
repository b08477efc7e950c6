import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { App } from '@/App';

import { createBrowserServices } from './browser-services';
import { Gallery } from './gallery/Gallery';

const Root = location.pathname === '/gallery' ? Gallery : App;

void createBrowserServices().then((services) => {
  registerRootComponent(() => <Root services={services} />);
});
