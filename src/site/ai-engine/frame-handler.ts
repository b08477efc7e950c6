import type { ReplyEvent } from '@/domain/reply';

import type { LiveFrame } from './chat-stream';
import type { ReadCallReporter } from './read-call-reporter';
import type { ReplyText } from './reply-text';

/** The other status frames, such as "Starting stream...", describe the plugin's internals. */
const STATUS_TEXTS = new Map([
  ['Searching the web...', 'Searching the web'],
  ['Generating image...', 'Creating the image'],
]);

/** Most engines send only these labels. The Gemini engine sends the reasoning itself. */
const THINKING_LABEL_PATTERN = /^Thinking(\.\.\.| completed\.)$/;

export interface FrameConsumers {
  text: ReplyText;
  readCalls: ReadCallReporter;
  onEvent: (event: ReplyEvent) => void;
}

/** Ignores unknown subtypes, and `approval_request`, which the `end` frame repeats. */
export function handleLiveFrame(
  { subtype, data, metadata }: LiveFrame,
  { text, readCalls, onEvent }: FrameConsumers,
): void {
  switch (subtype) {
    case 'content':
      text.appendDelta(data);
      break;
    case 'thinking':
      onEvent(
        THINKING_LABEL_PATTERN.test(data)
          ? { type: 'status', text: 'Thinking' }
          : { type: 'reasoningDelta', text: data },
      );
      break;
    case 'status': {
      const statusText = STATUS_TEXTS.get(data);
      if (statusText) onEvent({ type: 'status', text: statusText });
      break;
    }
    case 'tool_call':
      readCalls.handleToolCall(metadata);
      break;
    case 'tool_result':
      text.endRound();
      readCalls.handleToolResult(metadata);
      break;
  }
}
