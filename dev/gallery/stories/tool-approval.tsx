import type { JsonObject } from '@/domain/json';
import type { Post } from '@/domain/post';
import { ApprovalView, type ApprovalViewProps } from '@/features/tool-approval/ApprovalView';
import { NO_POST } from '@/features/tool-approval/post-snapshot';

import { createMutatingCall, DRAFT_POST } from '../../testing/tool-call-fixtures';
import { doNothing, type Stories, type Story } from '../story';

const PUBLISH_ARGS = {
  ID: 214,
  fields: { post_status: 'publish', post_title: 'Our winter menu in Saltwick' },
};

const OFFLINE_FAILURE = {
  kind: 'unreachable',
  title: 'Site unreachable',
  detail: 'Check your connection, then try again.',
} as const;

const LONG_CONTENT = Array.from(
  { length: 3000 },
  (_, index) => `<p>Loaf number ${index + 1} comes out of the oven early on Monday.</p>`,
).join('\n');

const BLOCK_CONTENT = `<!-- wp:heading {"level":3} -->
<h3 class="wp-block-heading">Soups</h3>
<!-- /wp:heading -->

<!-- wp:paragraph -->
<p>Served from <strong>Monday</strong> with <a href="https://harborbakery.example/rye">rye</a>.</p>
<!-- /wp:paragraph -->

<!-- wp:list -->
<ul class="wp-block-list"><!-- wp:list-item -->
<li>Leek</li>
<!-- /wp:list-item -->

<!-- wp:list-item -->
<li>Pea</li>
<!-- /wp:list-item --></ul>
<!-- /wp:list -->`;

function showPost(overrides: Partial<Post>): Partial<ApprovalViewProps> {
  return { snapshot: { post: { ...DRAFT_POST, ...overrides }, failure: null } };
}

function createStory(
  tool: string,
  args: JsonObject,
  overrides: Partial<ApprovalViewProps> = {},
): Story {
  const props: ApprovalViewProps = {
    call: createMutatingCall(tool, args),
    siteAddress: 'harborbakery.example',
    isDestructive: false,
    snapshot: { post: DRAFT_POST, failure: null },
    revision: 0,
    canApprove: true,
    canReject: true,
    isApproving: false,
    failure: null,
    onApprove: doNothing,
    onReject: doNothing,
    ...overrides,
  };
  return { frame: 'sheet', render: () => <ApprovalView {...props} /> };
}

const DRAFT_ARGS = { post_title: 'Cardamom buns', post_content: 'Back on **Monday**, from seven.' };

export const stories: Stories = {
  publish: createStory('wp_update_post', PUBLISH_ARGS),
  loading: createStory('wp_update_post', PUBLISH_ARGS, { snapshot: null, canApprove: false }),
  rechecking: createStory('wp_update_post', PUBLISH_ARGS, { isApproving: true }),
  'new-draft': createStory('wp_create_post', DRAFT_ARGS, { snapshot: NO_POST }),
  'content-diff': createStory(
    'wp_update_post',
    {
      ID: 214,
      post_content: '<p>Our winter menu starts on Friday with leek soup and cardamom buns.</p>',
    },
    showPost({ status: 'publish' }),
  ),
  'block-diff': createStory(
    'wp_update_post',
    {
      ID: 214,
      post_content: BLOCK_CONTENT.replace('Soups', 'Winter soups').replace('Pea', 'Pumpkin'),
    },
    showPost({ content: BLOCK_CONTENT }),
  ),
  'long-content': createStory(
    'wp_update_post',
    {
      ID: 214,
      post_content: LONG_CONTENT.replace(
        /(00 comes out of the oven early on) Monday/g,
        '$1 Friday',
      ),
    },
    showPost({ content: LONG_CONTENT }),
  ),
  'no-preview': createStory('wp_alter_post', {
    ID: 214,
    field: 'post_content',
    search: 'Mon\\w+',
    replace: 'Friday',
    regex: true,
  }),
  delete: createStory('wp_delete_post', { ID: 214, force: true }),
  setting: createStory(
    'wp_update_option',
    { key: 'blogdescription', value: 'Warm bread by the quay' },
    { snapshot: NO_POST },
  ),
  'unknown-tool': createStory(
    'shop_sync_inventory',
    { source: 'till' },
    { snapshot: NO_POST, isDestructive: true },
  ),
  unreadable: createStory(
    'wp_update_post',
    { ID: 214, post_title: 'Soup' },
    { snapshot: { post: null, failure: OFFLINE_FAILURE } },
  ),
  'post-changed': createStory('wp_update_post', PUBLISH_ARGS, {
    ...showPost({ title: 'Winter menu (check prices)' }),
    revision: 1,
  }),
  repeat: createStory('wp_create_post', DRAFT_ARGS, {
    call: createMutatingCall('wp_create_post', DRAFT_ARGS, { isRepeat: true }),
    snapshot: NO_POST,
  }),
  'hidden-characters': createStory(
    'wp_create_post',
    {
      post_title: 'Invoice \u202Efdp.exe',
      post_content: '<!-- note --><script>alert(1)</script>\u200B',
    },
    { snapshot: NO_POST },
  ),
  'right-to-left': createStory(
    'wp_update_post',
    { ID: 214, post_title: 'قائمة الشتاء الجديدة في مخبز الميناء مع الحساء والخبز' },
    showPost({ title: 'قائمة الشتاء' }),
  ),
  'decision-failed': createStory('wp_update_post', PUBLISH_ARGS, {
    failure: {
      kind: 'storage',
      title: 'Couldn’t save',
      detail: 'This device may be out of storage. Free up some space, then try again.',
    },
  }),
};
