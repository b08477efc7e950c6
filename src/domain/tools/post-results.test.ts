import { createMutatingCall, createReadCall } from '@dev/testing/tool-call-fixtures';

import { findSubjectTitles, selectResultPosts } from './post-results';

const createRecord = (ID: number) => ({ ID, post_title: `Post ${ID}`, post_status: 'draft' });

const listCall = createReadCall(
  'wp_get_posts',
  {},
  { result: JSON.stringify([1, 2, 3, 4, 5, 6, 7].map(createRecord)) },
);
const readCall = createReadCall('wp_get_post', { ID: 2 }, { result: createRecord(2) });
const publishCall = createMutatingCall(
  'wp_update_post',
  { ID: 3, post_status: 'publish' },
  { status: 'done' },
);

describe('selectResultPosts', () => {
  test('returns the first few posts of a list', () => {
    expect(selectResultPosts([listCall]).map((post) => post.id)).toEqual([1, 2, 3, 4, 5]);
  });

  test('prefers a post that was read to those that were listed', () => {
    expect(selectResultPosts([listCall, readCall])).toEqual([
      { id: 2, title: 'Post 2', status: 'draft' },
    ]);
  });

  test('prefers a changed post, in its state after the change', () => {
    expect(selectResultPosts([listCall, readCall, publishCall])).toEqual([
      { id: 3, title: 'Post 3', status: 'publish' },
    ]);
  });

  test('takes the id of a new post from the result', () => {
    const call = createMutatingCall(
      'wp_create_post',
      { post_title: 'Soup' },
      { status: 'done', result: 'Post created ID 31' },
    );

    expect(selectResultPosts([call])).toEqual([{ id: 31, title: 'Soup', status: 'draft' }]);
  });

  test('reads a post from a truncated result', () => {
    const result =
      '{\n    "ID": 2,\n    "post_title": "Caf\\u00e9 \\"A\\"",\n    "post_status": "draft",\n    "post_con...';

    expect(selectResultPosts([{ ...readCall, result, isPartial: true }])).toEqual([
      { id: 2, title: 'Café "A"', status: 'draft' },
    ]);
  });

  test.each([{ status: 'rejected' }, { status: 'unknown' }, { isUndone: true }] as const)(
    'ignores a change with %j',
    (overrides) => {
      expect(selectResultPosts([{ ...publishCall, ...overrides }])).toEqual([]);
    },
  );

  test('leaves out a post that the reply deleted', () => {
    const deleteCall = createMutatingCall('wp_delete_post', { ID: 2 }, { status: 'done' });

    expect(selectResultPosts([readCall, deleteCall])).toEqual([]);
  });
});

describe('findSubjectTitles', () => {
  test('names a call’s post from an earlier result', () => {
    expect(findSubjectTitles([listCall, publishCall]).get(publishCall.id)).toBe('Post 3');
  });

  test('prefers the title that the user decided on', () => {
    const calls = [listCall, { ...publishCall, subjectTitle: 'Soup' }];

    expect(findSubjectTitles(calls).get(publishCall.id)).toBe('Soup');
  });
});
