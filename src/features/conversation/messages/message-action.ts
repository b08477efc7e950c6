import type { BranchMessage } from '@/domain/message';

export type MessageAction =
  | 'copy'
  | 'edit'
  | 'regenerate'
  | 'regenerateWithAnotherModel'
  | 'answerOnDevice'
  | 'rescanSite'
  | 'branch'
  | 'showPreviousSibling'
  | 'showNextSibling';

export type MessageActionHandler = (action: MessageAction, message: BranchMessage) => void;
