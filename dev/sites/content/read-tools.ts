import { z } from 'zod';

import type { Post } from '@/domain/post';

import { removeTags } from './post-page';
import { type FakeTool, formatResult, getPost, postIdSchema } from './tool';

const DAY_MS = 24 * 60 * 60 * 1000;

/** From Sunday to Saturday. */
const VIEWS_BY_WEEKDAY = [486, 212, 248, 231, 305, 392, 574];

function summarizePost(post: Post) {
  return {
    ID: post.id,
    post_title: post.title,
    post_status: post.status,
    post_excerpt: post.excerpt,
    permalink: post.url,
  };
}

export const READ_TOOLS: FakeTool[] = [
  {
    name: 'wp_get_posts',
    description: 'Lists posts, newest first, optionally by status.',
    mutating: false,
    isDestructive: false,
    run(content, args) {
      const { post_status, limit } = z
        .object({ post_status: z.string().optional(), limit: z.number().default(10) })
        .parse(args);
      const posts = content.posts.filter(({ status }) =>
        post_status ? status === post_status : status !== 'trash',
      );
      return { result: formatResult(posts.slice(0, limit).map(summarizePost)) };
    },
  },
  {
    name: 'wp_get_post',
    description: 'Reads one post with its content.',
    mutating: false,
    isDestructive: false,
    run(content, args) {
      const post = getPost(content, postIdSchema.parse(args).ID);
      const details = { post_content: post.content, post_modified: post.modifiedAt };
      return { result: formatResult({ ...summarizePost(post), ...details }) };
    },
  },
  {
    name: 'wp_get_rendered',
    description: 'Analyses a post as search engines see it: tags, headings, links and alt text.',
    mutating: false,
    isDestructive: false,
    run(content, args) {
      const post = getPost(content, postIdSchema.parse(args).ID);
      const countMatches = (pattern: RegExp): number => post.content.match(pattern)?.length ?? 0;
      return {
        result: formatResult({
          ID: post.id,
          url: post.url,
          meta: { description: post.excerpt },
          canonical: post.url,
          headings: [`h1: ${post.title}`],
          images: countMatches(/<img/g),
          images_without_alt: countMatches(/<img(?![^>]*alt=)/g),
          links: countMatches(/<a /g),
          words: removeTags(post.content).split(/\s+/).length,
        }),
      };
    },
  },
  {
    name: 'stats_get_traffic',
    description: 'Fetches the number of page views for each recent day.',
    mutating: false,
    isDestructive: false,
    run(_content, args) {
      const { days } = z.object({ days: z.int().min(1).max(90).default(7) }).parse(args);
      return { result: formatResult({ days: listDailyViews(days) }) };
    },
  },
];

/** Oldest first, ending yesterday. */
export function listDailyViews(dayCount: number): { date: string; views: number }[] {
  return Array.from({ length: dayCount }, (_, index) => {
    const date = new Date(Date.now() - (dayCount - index) * DAY_MS);
    const views = VIEWS_BY_WEEKDAY[date.getUTCDay()]! + ((date.getUTCDate() * 37) % 45);
    return { date: date.toISOString().slice(0, 10), views };
  });
}
