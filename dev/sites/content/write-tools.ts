import { z } from 'zod';

import type { Post } from '@/domain/post';

import type { PostFields, SiteContent } from './site-content';
import { type FakeTool, formatResult, getPost, postIdSchema, type ToolEffect } from './tool';

const FIELD_NAMES = {
  post_title: 'title',
  post_content: 'content',
  post_excerpt: 'excerpt',
  post_name: 'slug',
  post_status: 'status',
} as const;

function readPostFields(value: unknown): PostFields {
  const source = z
    .record(z.string(), z.unknown())
    .parse(typeof value === 'string' ? JSON.parse(value) : value);
  return Object.fromEntries(
    Object.entries(FIELD_NAMES)
      .filter(([argument]) => argument in source)
      .map(([argument, field]) => [field, String(source[argument])]),
  );
}

/** Describes a change to `post` that `previousFields` reverts, unless the post is edited again. */
function describePostChange(
  content: SiteContent,
  post: Post,
  previousFields: PostFields,
): Omit<ToolEffect, 'result'> {
  const { modifiedAt } = post;
  return {
    postId: post.id,
    title: post.title,
    revert() {
      if (content.findPost(post.id)?.modifiedAt !== modifiedAt) {
        return 'The post was changed again since, so undoing would erase newer work.';
      }
      content.updatePost(post.id, previousFields);
      return null;
    },
  };
}

export const WRITE_TOOLS: FakeTool[] = [
  {
    name: 'wp_create_post',
    description: 'Creates a post, as a draft unless another status is given.',
    mutating: true,
    isDestructive: false,
    run(content, args) {
      const post = content.createPost(readPostFields(args));
      const change = describePostChange(content, post, { status: 'trash' });
      return { result: `Post created ID ${post.id}`, ...change };
    },
  },
  {
    name: 'wp_update_post',
    description: 'Changes a post’s title, content or status, which includes publishing it.',
    mutating: true,
    isDestructive: false,
    run(content, args) {
      const previous = { ...getPost(content, Number(args.ID ?? args.post_id)) };
      const fields = { ...readPostFields(args), ...readPostFields(args.fields ?? {}) };
      const post = content.updatePost(previous.id, fields);
      const result = formatResult({ post_id: post.id, post_modified: post.modifiedAt });
      return { result, ...describePostChange(content, post, previous) };
    },
  },
  {
    name: 'wp_delete_post',
    description: 'Moves a post to the trash, or deletes it permanently.',
    mutating: true,
    isDestructive: true,
    run(content, args) {
      const post = getPost(content, postIdSchema.parse(args).ID);
      if (args.force) {
        content.posts.splice(content.posts.indexOf(post), 1);
        return { result: `Post #${post.id} deleted`, postId: post.id, title: post.title };
      }
      const { status } = post;
      content.updatePost(post.id, { status: 'trash' });
      const change = describePostChange(content, post, { status });
      return { result: `Post #${post.id} moved to the trash`, ...change };
    },
  },
  {
    name: 'wp_update_option',
    description: 'Changes a site setting, such as the tagline.',
    mutating: true,
    isDestructive: true,
    run({ settings }, args) {
      const { key, value } = z.object({ key: z.string(), value: z.coerce.string() }).parse(args);
      const previousValue = settings[key] ?? '';
      settings[key] = value;
      return {
        result: `Option "${key}" updated`,
        title: key,
        revert() {
          if (settings[key] !== value) return 'The setting was changed again since.';
          settings[key] = previousValue;
          return null;
        },
      };
    },
  },
];
