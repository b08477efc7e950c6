import type { JsonObject } from '../json';
import { describeAction } from './tool-action';

const DRAFT = { title: 'Menu', status: 'draft' };

test.each<[string, JsonObject, string]>([
  ['wp_create_post', { post_title: 'Soup' }, 'Save “Soup” as a draft'],
  ['wp_create_post', { post_title: 'Soup', post_status: 'publish' }, 'Publish “Soup”'],
  ['wp_update_post', { ID: 7, post_status: 'publish', post_title: 'Soup' }, 'Publish “Menu”'],
  ['wp_update_post', { ID: 7, schedule_for: '2099-02-01' }, 'Schedule “Menu”'],
  ['wp_update_post', { ID: 7, schedule_for: '2024-02-01 09:00:00' }, 'Publish “Menu”'],
  ['wp_update_post', { ID: 7, post_status: 'future', post_date: '2099-02-01' }, 'Publish “Menu”'],
  ['wp_create_post', { post_title: 'Soup', post_status: 'future' }, 'Publish “Soup”'],
  ['wp_update_post', { ID: 7, post_status: '<b>trash</b>' }, 'Move “Menu” to the trash'],
  ['wp_update_post', { ID: 7, post_status: 'trash' }, 'Move “Menu” to the trash'],
  ['wp_alter_post', { ID: 7 }, 'Update “Menu”'],
  ['wp_delete_post', { ID: 7, force: true }, 'Delete “Menu” permanently'],
  ['wp_update_option', { key: 'blogname' }, 'Change the site title'],
  ['wp_update_option', { key: 'constructor' }, 'Change the setting “constructor”'],
  ['wp_delete_comment', { ID: 7 }, 'Delete comment'],
  ['shop_sync', {}, 'Run “shop_sync”'],
  ['shop_get_traffic', {}, 'Run “shop_get_traffic”'],
  ['wp_get_secrets', {}, 'Run “wp_get_secrets”'],
])('mutating %s with %j is summarised as %s', (tool, args, expected) => {
  expect(describeAction({ tool, args, mutating: true }, DRAFT).imperative).toBe(expected);
});

test.each<[string, JsonObject, string]>([
  ['wp_get_post', { ID: 7 }, 'Read “Menu”'],
  ['wp_get_posts', { post_status: 'draft' }, 'Listed drafts'],
  ['wp_get_posts', { search: 'rye' }, 'Searched for “rye”'],
  ['wp_get_rendered', { ID: 7 }, 'Analysed SEO'],
  ['stats_get_traffic', {}, 'Fetched traffic'],
  ['wp_count_media', {}, 'Counted media'],
])('read-only %s with %j is labelled %s', (tool, args, expected) => {
  expect(describeAction({ tool, args, mutating: false }, DRAFT).past).toBe(expected);
});

test.each([
  ['draft', 'Unpublish “Menu”'],
  ['private', 'Unpublish “Menu”'],
  ['publish', 'Update “Menu”'],
])('setting a published post to %s is summarised as %s', (status, expected) => {
  const call = { tool: 'wp_update_post', args: { ID: 7, post_status: status }, mutating: true };

  expect(describeAction(call, { title: 'Menu', status: 'publish' }).imperative).toBe(expected);
});

test('an unread post is named by its id, not by the title that the model supplies', () => {
  const call = { tool: 'wp_update_post', args: { ID: 7, post_title: 'Test' }, mutating: true };

  expect(describeAction(call).imperative).toBe('Update post 7');
});

test('the summary escapes direction-changing characters', () => {
  const call = { tool: 'wp_create_post', args: { post_title: 'Me\u202Enu' }, mutating: true };

  expect(describeAction(call).imperative).toBe('Save “Me\\u202Enu” as a draft');
});
