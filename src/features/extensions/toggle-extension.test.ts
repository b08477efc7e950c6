import type { Extension } from '@/domain/extension';

import { toggleExtension } from './toggle-extension';

function createExtension(id: string, exclusiveGroup: string | null): Extension {
  return {
    id,
    exclusiveGroup,
    type: 'knowledgeBase',
    name: id,
    description: '',
    unavailableReason: null,
  };
}

const recipes = createExtension('recipes', 'knowledge');
const handbook = createExtension('handbook', 'knowledge');
const orders = createExtension('orders', null);
const newsletter = createExtension('newsletter', null);
const extensions = [recipes, handbook, orders, newsletter];

test('turns a selected extension off', () => {
  expect(toggleExtension(extensions, ['recipes', 'orders'], recipes)).toEqual(['orders']);
});

test('extensions without a group can be on together', () => {
  expect(toggleExtension(extensions, ['orders'], newsletter)).toEqual(['orders', 'newsletter']);
});

test('an extension replaces only the other members of its exclusive group', () => {
  expect(toggleExtension(extensions, ['recipes', 'orders'], handbook)).toEqual([
    'orders',
    'handbook',
  ]);
});
