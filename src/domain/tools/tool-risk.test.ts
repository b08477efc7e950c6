import fc from 'fast-check';

import type { JsonObject } from '../json';
import { assessRisk, type ToolRisk } from './tool-risk';

test.each<[string, JsonObject, string | null, ToolRisk]>([
  ['wp_create_post', { post_title: 'Menu' }, null, 'draft'],
  ['wp_create_post', { post_status: 'PUBLISH' }, null, 'public'],
  ['wp_create_post', { post_status: '<publish>' }, null, 'public'],
  ['wp_create_post', { post_status: 'private' }, null, 'site'],
  ['wp_create_post', { post_type: 'wp_template' }, null, 'site'],
  ['wp_update_post', { ID: 7, post_title: 'Menu' }, 'draft', 'draft'],
  ['wp_update_post', { ID: 7, post_title: 'Menu' }, 'publish', 'public'],
  ['wp_update_post', { ID: 7, post_title: 'Menu' }, 'future', 'public'],
  ['wp_update_post', { ID: 7, post_title: 'Menu' }, null, 'site'],
  ['wp_update_post', { ID: 7, post_status: 'draft' }, null, 'site'],
  ['wp_update_post', { ID: 7, post_status: 'draft' }, 'publish', 'public'],
  ['wp_update_post', { ID: 7, post_status: 'archived' }, 'draft', 'public'],
  ['wp_update_post', { ID: 7, fields: '{"post_status":"publish"}' }, null, 'public'],
  ['wp_update_post', { ID: 7, schedule_for: '2027-02-01' }, 'draft', 'public'],
  ['wp_update_post', { ID: 7, post_status: 'trash' }, 'draft', 'delete'],
  ['wp_alter_post', { ID: 7 }, 'publish', 'public'],
  ['wp_write_blocks', { ID: 7 }, 'pending', 'draft'],
  ['wp_delete_post', { ID: 7 }, 'draft', 'delete'],
  ['wp_delete_media', { ID: 7 }, null, 'delete'],
  ['wp_update_option', { key: 'blogname' }, null, 'settings'],
  ['wp_create_user', {}, null, 'settings'],
  ['wp_edit_menu', {}, null, 'public'],
  ['wp_moderate_comments', { action: 'trash' }, null, 'delete'],
  ['wp_update_comment', { fields: { comment_approved: 'trash' } }, null, 'delete'],
  ['wp_edit_menu', { operations: [{ op: 'add' }, { op: 'delete' }] }, null, 'delete'],
  ['wp_site_maintenance', { task: 'delete_expired_transients' }, null, 'delete'],
  ['shop_bulk_edit', { action: 'deleteAll' }, null, 'delete'],
  ['wp_preview_link', { ID: 7, share: true }, null, 'public'],
  ['wp_preview_link', { ID: 7, share: false }, null, 'site'],
  ['wp_add_post_terms', { ID: 7, remove: [3] }, null, 'delete'],
  ['wp_restore_revision', { ID: 7, revision_id: 9 }, null, 'destructive'],
  ['mcp_undo_change', { id: 3 }, null, 'destructive'],
  ['shop_save_product', { status: 'publish' }, null, 'public'],
  ['shop_save_draft', { post_status: 'draft' }, 'draft', 'site'],
])('%s with %j on a post with status %s has the risk %s', (tool, args, currentStatus, expected) => {
  expect(assessRisk({ tool, args }, { currentStatus, isDestructive: false })).toBe(expected);
});

test('a destructive annotation raises the risk of an unknown tool', () => {
  const context = { currentStatus: null, isDestructive: true };

  expect(assessRisk({ tool: 'shop_sync', args: {} }, context)).toBe('destructive');
});

test('a destructive annotation keeps the more specific settings label', () => {
  const context = { currentStatus: null, isDestructive: true };

  expect(assessRisk({ tool: 'wp_update_option', args: {} }, context)).toBe('settings');
});

test('an unknown tool never gets the lowest risk', () => {
  const property = fc.property(
    fc.string(),
    fc.dictionary(fc.string(), fc.jsonValue()),
    (name, args) => {
      const invocation = { tool: `plugin_${name}`, args: args as JsonObject };
      expect(assessRisk(invocation, { currentStatus: 'draft', isDestructive: false })).not.toBe(
        'draft',
      );
    },
  );

  fc.assert(property, { seed: 3 });
});
