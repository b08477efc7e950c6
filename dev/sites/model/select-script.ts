import { CHAT_SCRIPTS, writeGeneralReply, writePhotoReply } from './chat-scripts';
import type { ReplyScript, ReplyStep, ScriptContext, ToolCallResult } from './reply-step';
import { describeUnfinishedCall, TOOL_SCRIPTS } from './tool-scripts';

/** Picks the first script whose pattern matches the question. */
export function* selectScript(context: ScriptContext): ReplyScript {
  const { prompt, question } = context;
  if (prompt.isImageRequest) {
    yield { type: 'image' };
    return;
  }

  const toolScript = TOOL_SCRIPTS.find(
    ({ pattern, tool }) => pattern.test(question) && prompt.toolNames.includes(tool),
  );
  const chatScript = CHAT_SCRIPTS.find(({ pattern }) => pattern.test(question));
  const fallback = prompt.photoCount > 0 ? writePhotoReply : writeGeneralReply;
  yield* ((toolScript ?? chatScript)?.write ?? fallback)(context);

  if (prompt.knowledgeBases.length > 0) yield `\n\n*Source: ${prompt.knowledgeBases.join(', ')}*`;
}

export function* createQueuedScript(steps: ReplyStep[]): ReplyScript {
  let result: ToolCallResult = 'done';
  for (const step of steps) result = yield step;

  const lastStep = steps.at(-1);
  if (typeof lastStep === 'object' && lastStep.type === 'toolCall') {
    yield result === 'done' ? 'Done.' : describeUnfinishedCall(result);
  }
}
