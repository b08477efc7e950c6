import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { showSheet } from '@/components/sheet/sheet-queue';
import type { Scope } from '@/domain/scope';
import { formatSiteAddress } from '@/domain/site';
import type { ToolCall } from '@/domain/tool-call';
import { playHaptic } from '@/platform/haptics';
import { useCatalog, useSite } from '@/runtime/site-hooks';

import { ApprovalView } from './ApprovalView';
import { useApprovalDecision } from './use-approval-decision';

function ApprovalSheet({ call, scope }: { call: ToolCall; scope: Scope }): ReactNode {
  const site = useSite(scope);
  const tool = useCatalog(scope).data?.tools.find(({ name }) => name === call.tool);
  const decision = useApprovalDecision(call, scope);
  return (
    <ApprovalView
      {...decision}
      call={call}
      // The site can add a tool after the last sync, and then its annotation is not known.
      isDestructive={tool?.isDestructive ?? true}
      siteAddress={site ? formatSiteAddress(site.baseUrl) : 'your site'}
    />
  );
}

/** Resolves once the sheet has left the screen. The caller aborts when the call stops waiting. */
export function showApprovalSheet(
  call: ToolCall,
  scope: Scope,
  signal: AbortSignal,
): Promise<void> {
  Keyboard.dismiss();
  playHaptic('warning');
  return showSheet(() => <ApprovalSheet call={call} scope={scope} />, signal);
}
