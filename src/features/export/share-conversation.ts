import { readWholeBranch } from '@/db/branch';
import type { Conversation } from '@/domain/conversation';
import { type Failure, FailureError } from '@/domain/failure';
import { createExportFileName, formatMarkdownExport } from '@/domain/markdown-export';
import type { Runtime } from '@/runtime/create-runtime';

const WRITE_FAILURE: Failure = {
  kind: 'storage',
  title: 'Couldn’t export this chat',
  detail: 'This device may be out of storage. Free up some space, then try again.',
};

/** Writes the current branch to a Markdown file and opens the share sheet with it. */
export async function shareConversation(
  { database, generation, services }: Runtime,
  { id, title }: Pick<Conversation, 'id' | 'title'>,
): Promise<void> {
  // The stored text of a running reply lags behind the screen.
  const liveReply = generation.liveReplies.getState()[id];
  const messages = (await readWholeBranch(database, id)).map((message) =>
    message.id === liveReply?.messageId ? { ...message, text: liveReply.text } : message,
  );
  const markdown = formatMarkdownExport({
    title,
    messages,
    resolveUri: (localPath) => services.files.resolveUri(localPath),
  });
  const uri = await services.files
    .writeCacheFile(createExportFileName(title), markdown)
    .catch((cause: unknown) => {
      throw new FailureError(WRITE_FAILURE, { cause });
    });
  await services.shareSheet.shareFile(uri, 'text/markdown');
}
