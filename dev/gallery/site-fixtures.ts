import type { Site } from '@/domain/site';

export const HARBOR_BAKERY: Site = {
  id: 'harbor-bakery',
  label: 'Harbor Bakery',
  protocol: 'aiEngine',
  baseUrl: 'https://harborbakery.example',
  apiUrl: 'https://harborbakery.example/wp-json',
  username: 'admin',
  tokenRef: 'harbor-bakery-token',
  credentialId: null,
  pluginVersion: '4.0.3',
  cmsVersion: '6.8.2',
  needsRescan: false,
  lastSyncAt: null,
};
