import { create } from 'zustand';

/** The call whose approval sheet was closed without a decision. The call keeps waiting. */
export const useDismissedApproval = create<{ callId: string | null }>(() => ({ callId: null }));

export function dismissApproval(callId: string): void {
  useDismissedApproval.setState({ callId });
}

export function reopenApproval(): void {
  useDismissedApproval.setState({ callId: null });
}
