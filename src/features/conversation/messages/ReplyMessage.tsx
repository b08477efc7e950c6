import CircleStop from 'lucide-react-native/icons/circle-stop';
import Info from 'lucide-react-native/icons/info';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Markdown } from '@/components/markdown/markdown';
import { type BranchMessage, isUnfinished, type ReplyNotice } from '@/domain/message';
import { GeneratingImage } from '@/features/photos/GeneratingImage';
import { showImageViewer } from '@/features/photos/image-viewer-state';
import { MessageImages } from '@/features/photos/MessageImages';
import { ToolCallList } from '@/features/tool-calls/ToolCallList';
import { ToolResults } from '@/features/tool-calls/ToolResults';
import { spacing } from '@/theme/tokens';

import { createImagePolicy } from './image-policy';
import type { MessageEnvironment } from './message-environment';
import { MessageNote } from './MessageNote';
import { ReasoningRow } from './ReasoningRow';
import { ReplyFailure } from './ReplyFailure';
import { ReplyProgress } from './ReplyProgress';

const NOTICE_TEXTS: Record<ReplyNotice, string> = {
  localTurnsOmitted: 'Messages that stay on this device were left out.',
  historyTrimmed: 'Older messages or photos were left out to fit this model.',
  photosOmitted: 'Photos were left out, because this model can’t read them.',
  extensionsDropped:
    'An extension was left out, because your site no longer has it or this model can’t use it.',
};

interface ReplyMessageProps {
  message: BranchMessage;
  environment: MessageEnvironment;
  onExpandReasoning: () => void;
}

export function ReplyMessage(props: ReplyMessageProps): ReactNode {
  const { message, environment } = props;
  const { scope, siteUrl } = environment;
  const { attachments, toolCalls, isLocalOnly } = message;
  const isStreaming = isUnfinished(message);
  const liveReply = useStore(environment.liveReplies, (replies) => {
    const reply = replies[message.conversationId];
    return isStreaming && reply?.messageId === message.id ? reply : undefined;
  });
  const { text, reasoning } = liveReply ?? message;
  const imagePolicy = useMemo(
    () => createImagePolicy(siteUrl, isLocalOnly),
    [siteUrl, isLocalOnly],
  );

  const status = liveReply?.status ?? null;
  const uploadProgress = liveReply?.uploadProgress ?? null;
  const hasAnswer = text !== '' || attachments.length > 0;
  const isToolCallOpen = toolCalls.some((call) =>
    ['running', 'awaiting', 'approved'].includes(call.status),
  );
  const isGeneratingImage =
    isStreaming && message.isImageRequest && attachments.length === 0 && uploadProgress === null;
  const isWaiting =
    isStreaming && !isGeneratingImage && (status !== null || (!hasAnswer && !isToolCallOpen));

  return (
    <View style={styles.reply}>
      {reasoning !== '' && (
        <ReasoningRow
          isThinking={isStreaming && !hasAnswer}
          onExpand={props.onExpandReasoning}
          text={reasoning}
        />
      )}
      <ToolCallList calls={toolCalls} scope={scope} />
      {text !== '' && (
        <Markdown
          imagePolicy={imagePolicy}
          isStreaming={isStreaming}
          onImagePress={showImageViewer}
          text={text}
        />
      )}
      {isGeneratingImage && <GeneratingImage />}
      {attachments.length > 0 && <MessageImages images={attachments} role="assistant" />}
      <ToolResults calls={toolCalls} scope={scope} />
      {isWaiting && <ReplyProgress status={status} uploadProgress={uploadProgress} />}
      {message.notices.map((notice) => (
        <MessageNote icon={Info} key={notice} text={NOTICE_TEXTS[notice]} />
      ))}
      {message.state === 'stopped' && <MessageNote icon={CircleStop} text="Stopped" />}
      {message.failure && (
        <ReplyFailure
          failure={message.failure}
          offlineModelName={message.isImageRequest ? null : environment.offlineModelName}
          onAction={(action) => environment.onAction(action, message)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ reply: { gap: spacing.sm + spacing.xxs } });
