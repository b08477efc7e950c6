import type { ModelRef } from './model';
import type { Scope } from './scope';

/** What the user chooses for a conversation, also before its first message is stored. */
export interface ConversationSettings {
  folderId: string | null;
  modelRef: ModelRef;
  /** Stored so that the conversation stays labelled after its model is gone. */
  modelName: string;
  toolsEnabled: boolean;
  extensionIds: string[];
}

export type ModelChoice = Pick<ConversationSettings, 'modelRef' | 'modelName'>;

export interface Conversation extends ConversationSettings {
  id: string;
  scope: Scope;
  title: string;
  currentLeafId: string | null;
  remoteId: string | null;
  createdAt: Date;
  updatedAt: Date;
}
