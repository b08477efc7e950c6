import type { Extension } from './extension';
import { selectExtensions } from './extension-selection';

function createExtension(id: string, fields: Partial<Extension> = {}): Extension {
  const defaults = { description: '', unavailableReason: null, exclusiveGroup: null };
  return { id, name: id, type: 'knowledgeBase', ...defaults, ...fields };
}

const CATALOG = [
  createExtension('recipes', { exclusiveGroup: 'knowledge' }),
  createExtension('policies', { exclusiveGroup: 'knowledge' }),
  createExtension('orders', { type: 'mcpServer' }),
  createExtension('mailer', { type: 'function', unavailableReason: 'It skips approval.' }),
];

test.each([
  ['an extension that the site no longer has', ['gone', 'orders'], ['orders']],
  ['an unavailable extension', ['mailer', 'orders'], ['orders']],
  ['the second extension of an exclusive group', ['policies', 'recipes'], ['policies']],
])('selectExtensions drops %s', (_, enabledIds, expectedIds) => {
  expect(selectExtensions(enabledIds, CATALOG, true)).toEqual({
    retainedIds: expectedIds,
    requestIds: expectedIds,
  });
});

test('a tool server stays enabled but unsent for a model without tools', () => {
  expect(selectExtensions(['recipes', 'orders'], CATALOG, false)).toEqual({
    retainedIds: ['recipes', 'orders'],
    requestIds: ['recipes'],
  });
});
