import { deleteOrphanedDrafts } from '@/db/drafts';
import { listUnfinishedReplies } from '@/db/messages';

import { deleteOrphanedFiles, deleteUnreferencedAttachments } from './attachment-cleanup';
import type { GenerationServices } from './generation-services';
import type { ReplyEndWriter } from './reply-end-writer';
import { APP_CLOSED } from './reply-failures';

/** Ends the replies that the last process left unfinished, and completes its deletions. */
export async function recoverFromLastLaunch(
  { database, files }: GenerationServices,
  endWriter: ReplyEndWriter,
): Promise<void> {
  for (const reply of await listUnfinishedReplies(database)) {
    const { id: messageId, text, reasoning, notices } = reply;
    await endWriter.save(
      reply.conversationId,
      { messageId, text, reasoning, notices, state: 'error', failure: APP_CLOSED },
      'relaunched',
    );
  }

  try {
    await deleteOrphanedDrafts(database);
    await deleteUnreferencedAttachments(database, files);
    await deleteOrphanedFiles(database, files);
  } catch {
    // The app has to open on a full disk, so that the user can free space. The next launch retries.
  }
}
