import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useStore } from 'zustand';

import { type BranchRange, readBranchWindow, switchSibling } from '@/db/branch';
import type { BranchMessage } from '@/domain/message';
import { applyEndedReply } from '@/generation/apply-ended-reply';
import { createQueryKey } from '@/runtime/query-client';
import { useRuntime } from '@/runtime/runtime-context';

import { createRangeAround, extendToNewer, extendToOlder, LATEST_RANGE } from './branch-range';

export interface VisibleBranch {
  /** Oldest first; undefined until the first read ends. */
  messages: BranchMessage[] | undefined;
  error: Error | null;
  hasNewer: boolean;
  reload: () => void;
  loadOlder: () => void;
  loadNewer: () => void;
  showLatest: () => void;
  /** Resolves with the number of messages that follow the sibling on its branch. */
  showSibling: (message: BranchMessage, direction: -1 | 1) => Promise<number>;
}

export function useVisibleBranch(conversationId: string, initialRange: BranchRange): VisibleBranch {
  const { database, generation } = useRuntime();
  const endedReply = useStore(generation.endedReplies, (replies) => replies[conversationId]);
  const [range, setRange] = useState(initialRange);
  const { data, error, isPlaceholderData, refetch } = useQuery({
    queryKey: createQueryKey(['messages'], 'branch', conversationId, range),
    queryFn: async () => ({
      ...(await readBranchWindow(database, conversationId, range)),
      hasNewer: range.offset > 0,
    }),
    placeholderData: keepPreviousData,
    // A cached range could hold another branch, which would flash before it reloads.
    gcTime: 0,
  });

  /** Ignores a request made for a range that has since been replaced. */
  const extendRange = (extend: (range: BranchRange) => BranchRange): void => {
    if (!isPlaceholderData) setRange((current) => (current === range ? extend(range) : current));
  };

  return {
    messages: data?.messages.map((message) => applyEndedReply(message, endedReply)),
    error,
    hasNewer: data?.hasNewer ?? false,
    reload: () => void refetch(),
    loadOlder: () => data?.hasOlder && extendRange(extendToOlder),
    loadNewer: () => data?.hasNewer && extendRange(extendToNewer),
    showLatest: () => setRange(LATEST_RANGE),
    async showSibling(message, direction) {
      const siblingOffset = await switchSibling(database, message.id, direction);
      // The messages above the sibling stay loaded, so the list does not move.
      const olderCount = data?.messages.findIndex(({ id }) => id === message.id);
      setRange(createRangeAround(siblingOffset, olderCount));
      return siblingOffset;
    },
  };
}
