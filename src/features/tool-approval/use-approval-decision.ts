import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { dequal } from 'dequal';
import { useEffect, useState } from 'react';

import { type Failure, toFailure } from '@/domain/failure';
import type { Scope } from '@/domain/scope';
import type { ToolCall } from '@/domain/tool-call';
import { readPostOperation } from '@/domain/tools/post-operation';
import { playHaptic } from '@/platform/haptics';
import { createQueryKey } from '@/runtime/query-client';
import { useRuntime } from '@/runtime/runtime-context';

import { fetchPostSnapshot, NO_POST, type PostSnapshot } from './post-snapshot';

/**
 * A sheet rises under a finger that may still be tapping Stop, or the previous sheet's Approve.
 * Its buttons stay disabled this long after it appears, and Approve also after each comparison.
 */
const INPUT_DELAY_MS = 700;

export interface ApprovalDecision {
  /** Null while the post is being read. */
  snapshot: PostSnapshot | null;
  /** How often an Approve was held back, because the post no longer matched the comparison. */
  revision: number;
  canApprove: boolean;
  canReject: boolean;
  isApproving: boolean;
  /** Why the decision could not be stored. */
  failure: Failure | null;
  onApprove: () => void;
  onReject: () => void;
}

/** Returns false while `subject` is null, and for `INPUT_DELAY_MS` after each new value. */
function useInputDelay(subject: object | null): boolean {
  const [elapsedSubject, setElapsedSubject] = useState<object | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setElapsedSubject(subject), INPUT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [subject]);
  return subject !== null && subject === elapsedSubject;
}

export function useApprovalDecision(call: ToolCall, scope: Scope): ApprovalDecision {
  const { generation, sites } = useRuntime();
  const queryClient = useQueryClient();
  const [revision, setRevision] = useState(0);

  const operation = readPostOperation(call);
  const hasExistingPost = operation !== null && operation.type !== 'create';
  const readSnapshot = async (): Promise<PostSnapshot> =>
    hasExistingPost ? fetchPostSnapshot(sites.callSite, scope, operation.postId) : NO_POST;
  const queryKey = createQueryKey([], 'approvalPost', call.id);
  const { data: snapshot = null } = useQuery({
    queryKey,
    queryFn: readSnapshot,
    initialData: hasExistingPost ? undefined : NO_POST,
    gcTime: 0,
  });

  const recheck = useMutation({ mutationFn: readSnapshot });
  const decision = useMutation({
    mutationFn(isApproved: boolean) {
      const subjectTitle = snapshot?.post?.title ?? null;
      playHaptic(isApproved ? 'success' : 'impact');
      return isApproved
        ? generation.approveToolCall(call.id, subjectTitle)
        : generation.rejectToolCall(call.id, subjectTitle);
    },
  });

  const isUndecided = decision.isIdle || decision.isError;
  const isSheetSettled = useInputDelay(call);
  const isComparisonSettled = useInputDelay(snapshot);

  function approveIfUnchanged(latestSnapshot: PostSnapshot): void {
    if (dequal(latestSnapshot.post, snapshot?.post)) return decision.mutate(true);
    queryClient.setQueryData(queryKey, latestSnapshot);
    setRevision(revision + 1);
    playHaptic('warning');
  }

  return {
    snapshot,
    revision,
    canApprove: isUndecided && isComparisonSettled,
    canReject: isUndecided && isSheetSettled,
    isApproving: recheck.isPending,
    failure: decision.error && toFailure(decision.error),
    // A callback given to `mutate` is dropped on unmount, on `reset` and on the next `mutate`, so
    // dismissing or rejecting during the recheck cancels the approval, and two taps yield one.
    onApprove: () => recheck.mutate(undefined, { onSuccess: approveIfUnchanged }),
    onReject() {
      recheck.reset();
      decision.mutate(false);
    },
  };
}
