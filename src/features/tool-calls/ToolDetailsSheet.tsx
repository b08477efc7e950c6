import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { openLink } from '@/components/markdown/open-link';
import { findToolCall, recordToolOutcome } from '@/db/tool-calls';
import { toFailure } from '@/domain/failure';
import type { Scope } from '@/domain/scope';
import type { ToolCall } from '@/domain/tool-call';
import { createQueryKey } from '@/runtime/query-client';
import { useRuntime } from '@/runtime/runtime-context';
import { useSite } from '@/runtime/site-hooks';

import { type OutcomeCheck, ToolDetailsView } from './ToolDetailsView';

interface ToolDetailsSheetProps {
  /** The sheet follows the stored call from here on, because its outcome can still arrive. */
  initialCall: ToolCall;
  subjectTitle: string | null;
  scope: Scope;
}

function useOutcomeCheck({ id, status, jobId }: ToolCall, scope: Scope): OutcomeCheck | null {
  const { database, sites } = useRuntime();
  const site = useSite(scope);
  const check = useMutation({
    async mutationFn(checkedJobId: string) {
      const outcome = await sites.callSite(scope, (client) => client.findToolOutcome(checkedJobId));
      if (outcome) await recordToolOutcome(database, id, outcome);
      return outcome;
    },
  });

  if (status !== 'unknown' || jobId === null || !site) return null;
  return {
    isChecking: check.isPending,
    isInconclusive: check.data === null,
    failure: check.error && toFailure(check.error),
    onCheck: () => check.mutate(jobId),
    onOpenSite: () => openLink(`${site.baseUrl}/wp-admin/`),
  };
}

export function ToolDetailsSheet({
  initialCall,
  subjectTitle,
  scope,
}: ToolDetailsSheetProps): ReactNode {
  const { database } = useRuntime();
  const storedCall = useQuery({
    queryKey: createQueryKey(['messages'], 'toolCall', initialCall.id),
    queryFn: () => findToolCall(database, initialCall.id),
    gcTime: 0,
  });
  const call = storedCall.data ?? initialCall;
  const outcomeCheck = useOutcomeCheck(call, scope);
  return <ToolDetailsView call={call} outcomeCheck={outcomeCheck} subjectTitle={subjectTitle} />;
}
