import { DRAFT_POST } from '@dev/testing/tool-call-fixtures';

import type { JsonObject } from '../json';
import { comparePost } from './post-comparison';

const POST = {
  ...DRAFT_POST,
  content: '<!-- wp:paragraph -->\n<p>Rye and rye.</p>\n<!-- /wp:paragraph -->',
};

const compareWithPost = (tool: string, args: JsonObject) =>
  comparePost({ tool, args: { ID: POST.id, ...args } }, POST);

const listChanges = (tool: string, args: JsonObject) =>
  compareWithPost(tool, args).changes.map(({ label, before, after }) => [label, before, after]);

test('lists only the fields that differ, with content last', () => {
  const fields = {
    post_content: 'Soup',
    post_title: POST.title,
    post_name: 'soup',
    post_status: 'publish',
  };

  expect(listChanges('wp_update_post', { fields })).toEqual([
    ['Status', 'Draft', 'Published'],
    ['Slug', 'winter-menu', 'soup'],
    ['Content', 'Rye and rye.', 'Soup'],
  ]);
});

test('lists fields whose current value is not known, with the new value only', () => {
  expect(listChanges('wp_update_post', { post_author: 3, meta_input: '{"price":4}' })).toEqual([
    ['Author', null, '3'],
    ['Field price', null, '4'],
  ]);
});

test('notes an update that changes nothing', () => {
  expect(compareWithPost('wp_update_post', { post_status: 'draft' })).toEqual({
    changes: [],
    note: 'This leaves the post as it is now.',
  });
});

test.each([
  [false, 'In the trash'],
  [true, 'Deleted permanently'],
])('shows a deletion with force %s as %s', (force, expected) => {
  expect(listChanges('wp_delete_post', { force })).toEqual([['Status', 'Draft', expected]]);
});

test('applies a literal replacement without expanding $ patterns', () => {
  const args = { field: 'post_title', search: 'menu', replace: '$& $5' };

  expect(listChanges('wp_alter_post', args)).toEqual([['Title', 'Winter menu', 'Winter $& $5']]);
});

test('does not guess the result of a regular expression', () => {
  const args = { field: 'post_content', search: '(r+)+e', replace: '', regex: true };

  expect(compareWithPost('wp_alter_post', args)).toEqual({
    changes: [],
    note: expect.stringContaining('only the arguments'),
  });
});

test.each([
  ['replace', 'Soups\nLeek\nPea'],
  ['append', 'Rye and rye.\nSoups\nLeek\nPea'],
  ['prepend', 'Soups\nLeek\nPea\nRye and rye.'],
])('compares the text of blocks written in %s mode', (mode, expected) => {
  const blocks: JsonObject[] = [
    { type: 'heading', content: '<em>Soups</em>' },
    { type: 'list', items: ['Leek', 'Pea'] },
  ];

  expect(listChanges('wp_write_blocks', { blocks, mode })).toEqual([
    ['Content', 'Rye and rye.', expected],
  ]);
});

test('shows the replacements of a block edit', () => {
  const operations = [{ op: 'update', path: '0', search: 'Rye', replace: 'Spelt' }];

  expect(listChanges('wp_edit_blocks', { operations })).toEqual([['Block 0', 'Rye', 'Spelt']]);
});

test('keeps markup that carries content or settings', () => {
  const content = '<!-- wp:block {"ref":5} /--><a href="https://shop.example">Rye</a>';

  expect(listChanges('wp_update_post', { post_content: content })).toEqual([
    ['Content', 'Rye and rye.', content],
  ]);
});

test('shows the editor’s headings and lists as text', () => {
  const content = [
    '<!-- wp:heading {"level":3} -->\n<h3 class="wp-block-heading">Soups</h3>\n<!-- /wp:heading -->',
    '<!-- wp:list -->\n<ul><!-- wp:list-item -->\n<li>Leek</li>\n<!-- /wp:list-item -->',
    '<!-- wp:list-item -->\n<li>Pea</li>\n<!-- /wp:list-item --></ul>\n<!-- /wp:list -->',
  ].join('\n\n');

  expect(listChanges('wp_update_post', { post_content: content })).toEqual([
    ['Content', 'Rye and rye.', 'Soups\n\n• Leek\n• Pea'],
  ]);
});

test('shows structural markup when nothing else changes', () => {
  expect(listChanges('wp_update_post', { post_content: 'Rye and rye.' })).toEqual([
    ['Content', POST.content, 'Rye and rye.'],
  ]);
});
