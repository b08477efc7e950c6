import { updateConversationSettings } from '@/db/conversations';
import { readCatalog, type StoredCatalog } from '@/db/site-catalog';
import type { Turn } from '@/db/turns';
import type { Upload } from '@/domain/attachment';
import { selectExtensions } from '@/domain/extension-selection';
import { FailureError } from '@/domain/failure';
import type { BranchMessage } from '@/domain/message';
import type { ServerModel } from '@/domain/model';
import { getToolsUnavailableReason } from '@/domain/tools/tool-availability';
import type { SitePromptMessage } from '@/site/site-client';

import { uploadPhotos } from './photo-uploads';
import { readPromptMessages, type ReplyContext } from './reply-context';
import { describeMissingModel, describeUnsupportedTask } from './reply-failures';

function requireModel(catalog: StoredCatalog, { conversation, isImageRequest }: Turn): ServerModel {
  const model = catalog.models.find(({ id }) => id === conversation.modelRef.id);
  if (!model) throw new FailureError(describeMissingModel(conversation.modelName, false));
  if (isImageRequest && !model.supportsImages) {
    throw new FailureError(describeUnsupportedTask(model.name, 'create images'));
  }
  return model;
}

/** Returns the ids to send, and turns off the extensions that the site no longer offers. */
async function resolveExtensionIds(
  { services, turn, buffer }: ReplyContext,
  catalog: StoredCatalog,
  model: ServerModel,
): Promise<string[]> {
  if (turn.isImageRequest) return [];
  const { id, extensionIds } = turn.conversation;
  const selection = selectExtensions(extensionIds, catalog.extensions, model.supportsTools);
  if (selection.requestIds.length < extensionIds.length) buffer.addNotices(['extensionsDropped']);
  if (selection.retainedIds.length < extensionIds.length) {
    await updateConversationSettings(services.database, id, {
      extensionIds: selection.retainedIds,
    });
  }
  return selection.requestIds;
}

function toSiteMessage(message: BranchMessage, uploads: Map<string, Upload>): SitePromptMessage {
  return {
    role: message.role,
    text: message.text,
    uploads: message.attachments.flatMap(({ id }) => uploads.get(id) ?? []),
    toolCalls: message.toolCalls.map(({ tool, args, mutating, status, result, isUndone }) => ({
      tool,
      args,
      mutating,
      status,
      result,
      isUndone,
    })),
  };
}

export function requestSiteReply(context: ReplyContext): Promise<void> {
  const { services, turn, listener } = context;
  const { conversation, isImageRequest } = turn;

  return services.callSite(conversation.scope, async (client) => {
    const catalog = await readCatalog(services.database, conversation.scope);
    const model = requireModel(catalog, turn);
    const messages = await readPromptMessages(context, model.supportsVision);
    const extensionIds = await resolveExtensionIds(context, catalog, model);

    // A stopped question can become local-only at any time, so no request follows an abort.
    if (listener.signal.aborted) return;
    const photos = messages.flatMap(({ attachments }) => attachments);
    const uploads = await uploadPhotos(context, client, photos);
    if (listener.signal.aborted) return;

    const toolContext = { scope: conversation.scope, model, tools: catalog.tools };
    const canUseTools = getToolsUnavailableReason(toolContext) === null;
    const request = {
      conversationId: conversation.id,
      remoteId: conversation.remoteId,
      modelId: model.id,
      messages: messages.map((message) => toSiteMessage(message, uploads)),
      toolsEnabled: conversation.toolsEnabled && canUseTools && !isImageRequest,
      extensionIds,
      isImageRequest,
    };
    await client.streamReply(request, listener);
  });
}
