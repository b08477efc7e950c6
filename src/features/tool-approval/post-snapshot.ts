import { type Failure, toFailure } from '@/domain/failure';
import type { Post } from '@/domain/post';
import type { Scope } from '@/domain/scope';
import type { CallSite } from '@/site/site-client';

/** The post that a call changes, as the approval sheet last read it. */
export interface PostSnapshot {
  post: Post | null;
  /** Why `post` is null. Both are null for a call that changes no existing post. */
  failure: Failure | null;
}

export const NO_POST: PostSnapshot = { post: null, failure: null };

const MISSING_POST_FAILURE: Failure = {
  kind: 'invalidInput',
  title: 'Post not found',
  detail: 'Your site reports no post or page with this ID.',
};

const UNNAMED_POST_FAILURE: Failure = {
  kind: 'invalidInput',
  title: 'No clear post ID',
  detail: 'Quoin can’t tell which post your site would change.',
};

export async function fetchPostSnapshot(
  callSite: CallSite,
  scope: Scope,
  postId: number | null,
): Promise<PostSnapshot> {
  if (postId === null) return { post: null, failure: UNNAMED_POST_FAILURE };
  try {
    const post = await callSite(scope, (client) => client.fetchPost(postId));
    return { post, failure: post ? null : MISSING_POST_FAILURE };
  } catch (error) {
    return { post: null, failure: toFailure(error) };
  }
}
