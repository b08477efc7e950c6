import { randomBytes } from 'node:crypto';

import type { Post } from '@/domain/post';
import type { Preferences } from '@/domain/preferences';

import type { SiteSeed } from './seeds';

export type PostFields = Partial<Pick<Post, 'title' | 'content' | 'excerpt' | 'slug' | 'status'>>;

/** One run of a mutating tool. */
export interface SiteChange {
  id: number;
  jobId: string | null;
  tool: string;
  postId: number | null;
  title: string;
  /** The tool's output. */
  result: string;
  isUndone: boolean;
  /** Returns the reason when it refuses. Null for a change that cannot be reverted. */
  revert: (() => string | null) | null;
}

export interface SiteContent extends Pick<SiteSeed, 'name' | 'town' | 'models' | 'extensions'> {
  /** Newest first. A deleted post stays, with the status `trash`. */
  posts: Post[];
  /** WordPress options, such as `blogdescription`. */
  settings: Record<string, string>;
  /** The administrator's, in the app's terms on both protocols. */
  preferences: Partial<Preferences>;
  /** Uploads and generated images, by file name. */
  media: Map<string, { mime: string; bytes: Buffer }>;
  /** Oldest first. */
  changes: SiteChange[];
  findPost(postId: number): Post | undefined;
  createPost(fields: PostFields): Post;
  /** Gives the post a later `modifiedAt`. Throws for an unknown `postId`. */
  updatePost(postId: number, fields: PostFields): Post;
  /** `id` is the file name. */
  addMedia(bytes: Buffer, mime: string): { id: string; url: string };
}

export function createSiteContent(seed: SiteSeed, siteUrl: string): SiteContent {
  let lastPostId = Math.max(...seed.posts.map((post) => post.id));
  let lastModifiedMs = 0;

  /** WordPress stores whole seconds, so successive edits are at least one second apart. */
  function createTimestamp(): string {
    lastModifiedMs = Math.max(lastModifiedMs + 1000, Date.now());
    return new Date(lastModifiedMs).toISOString().slice(0, 19);
  }

  function buildPost(id: number, { title = '', ...fields }: PostFields): Post {
    const slug = title.toLowerCase().replace(/[^a-z0-9]+/g, '-');
    const defaults = { content: '', excerpt: '', status: 'draft', slug };
    return {
      id,
      title,
      ...defaults,
      ...fields,
      url: `${siteUrl}/?p=${id}`,
      modifiedAt: createTimestamp(),
    };
  }

  const content: SiteContent = {
    name: seed.name,
    town: seed.town,
    models: [...seed.models],
    extensions: [...seed.extensions],
    posts: seed.posts.map(({ id, ...fields }) => buildPost(id, fields)),
    settings: { blogname: seed.name, blogdescription: seed.tagline, posts_per_page: '10' },
    preferences: {},
    media: new Map(),
    changes: [],
    findPost: (postId) => content.posts.find((post) => post.id === postId),
    createPost(fields) {
      const post = buildPost(++lastPostId, fields);
      content.posts.unshift(post);
      return post;
    },
    updatePost(postId, fields) {
      const post = content.findPost(postId);
      if (!post) throw new Error('Invalid post ID.');
      return Object.assign(post, fields, { modifiedAt: createTimestamp() });
    },
    addMedia(bytes, mime) {
      const id = `${randomBytes(16).toString('hex')}.${mime === 'image/png' ? 'png' : 'jpg'}`;
      content.media.set(id, { mime, bytes });
      return { id, url: `${siteUrl}/wp-content/uploads/${id}` };
    },
  };
  return content;
}
