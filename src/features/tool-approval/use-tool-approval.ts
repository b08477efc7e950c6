import type { Scope } from '@/domain/scope';

export function useToolApproval(_conversationId: string, _scope: Scope): void {}
