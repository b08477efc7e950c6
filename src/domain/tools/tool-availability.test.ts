import { createSiteTool } from '@dev/testing/tool-call-fixtures';

import { DEVICE_SCOPE } from '../scope';
import { getToolsUnavailableReason } from './tool-availability';

const MODEL = {
  id: 'm',
  provider: 'P',
  name: 'Sonnet',
  supportsImages: false,
  supportsVision: false,
  supportsTools: true,
};
const CONTEXT = { scope: 'site', model: MODEL, tools: [createSiteTool('wp_get_post')] };

test('tools are available with a capable model on a site that has some', () => {
  expect(getToolsUnavailableReason(CONTEXT)).toBeNull();
});

test.each([
  ['a device chat', { scope: DEVICE_SCOPE }, 'never connect to a site'],
  ['an on-device model', { model: null }, 'Only your site’s models'],
  ['a model without tool support', { model: { ...MODEL, supportsTools: false } }, 'Sonnet can’t'],
  ['a site without tools', { tools: [] }, 'offers no tools'],
  [
    'a site without a runnable tool',
    { tools: [createSiteTool('x', { unavailableReason: 'Unlabelled.' })] },
    'Unlabelled.',
  ],
])('%s has its own reason', (_name, overrides, expected) => {
  expect(getToolsUnavailableReason({ ...CONTEXT, ...overrides })).toContain(expected);
});
