import type { JsonObject } from '../json';
import { readPostId, readPostOperation } from './post-operation';

const readUpdate = (args: JsonObject) => readPostOperation({ tool: 'wp_update_post', args });

describe('readPostId', () => {
  test.each<[JsonObject, number | null]>([
    [{ post_id: 7 }, 7],
    [{ id: '7' }, 7],
    [{ id: 9, post_id: 8, ID: 7 }, 7],
    [{ ID: '', post_id: null, id: 7 }, 7],
    [{ ID: ' 7th' }, 7],
    [{ ID: '1e1' }, 10],
    [{ ID: 7.9 }, 7],
    [{ ID: 0, post_id: 7 }, null],
    [{ ID: [7] }, null],
    [{}, null],
  ])('reads %j as %j', (args, expected) => {
    expect(readPostId({ tool: 'wp_update_post', args })).toBe(expected);
  });

  test('prefers post_id for wp_set_featured_image', () => {
    expect(readPostId({ tool: 'wp_set_featured_image', args: { ID: 7, post_id: 8 } })).toBe(8);
  });
});

describe('readPostOperation', () => {
  test.each<JsonObject>([
    { ID: 7, fields: { post_status: 'publish', post_title: 'Menu' } },
    { ID: 7, fields: '{"post_status":"publish","post_title":"Menu"}' },
    { post_id: 7, post_status: 'publish', post_title: 'Menu' },
    { ID: 7, fields: [], post_status: ' Publish! ', post_title: 'Menu' },
    { ID: 7, post_status: 'draft', fields: { post_status: 'publish', post_title: 'Menu' } },
    { ID: 7, fields: { ID: 8, post_status: 'publish', post_title: 'Menu' } },
  ])('normalises %j', (args) => {
    expect(readUpdate(args)).toEqual({
      type: 'update',
      postId: 7,
      status: 'publish',
      fields: { post_title: 'Menu' },
    });
  });

  test('lets schedule_for override the status', () => {
    const args = { ID: 7, fields: { post_status: 'draft' }, schedule_for: '2099-02-01 09:00' };

    expect(readUpdate(args)).toMatchObject({
      status: 'future',
      fields: { post_date: '2099-02-01 09:00' },
    });
  });

  test('ignores fields for wp_create_post, as the site does', () => {
    const args = { post_title: 'Menu', post_status: 'publish', fields: { post_status: 'draft' } };

    expect(readPostOperation({ tool: 'wp_create_post', args })?.status).toBe('publish');
  });

  test.each([
    [true, 'delete'],
    ['false', 'delete'],
    [false, 'trash'],
    ['0', 'trash'],
    [null, 'trash'],
  ])('reads force %j with PHP truthiness as %s', (force, expected) => {
    expect(readPostOperation({ tool: 'wp_delete_post', args: { ID: 7, force } })?.type).toBe(
      expected,
    );
  });

  test('returns null for an SEO update whose term_id overrides its post id', () => {
    expect(readPostOperation({ tool: 'wp_update_seo', args: { ID: 7, term_id: 3 } })).toBeNull();
  });
});
