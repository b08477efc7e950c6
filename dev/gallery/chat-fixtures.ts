import type { BranchMessage } from '@/domain/message';
import type { ChatModel, ModelCapability } from '@/features/model-picker/chat-model';

function createModel(provider: string, name: string, capabilities: ModelCapability[]): ChatModel {
  const kind = capabilities.includes('onDevice') ? 'local' : 'server';
  return { modelRef: { kind, id: name }, modelName: name, provider, capabilities };
}

export const SERVER_MODEL = createModel('Anthropic', 'Claude Sonnet', ['vision', 'tools']);
export const LOCAL_MODEL = createModel('Offline', 'Qwen3.5 2B', ['onDevice']);

export const MODELS = [
  SERVER_MODEL,
  createModel('Anthropic', 'Claude Haiku', ['vision', 'tools']),
  createModel('Google', 'Gemini Flash', ['imageGeneration', 'vision', 'tools']),
  createModel('OpenAI', 'GPT-5', ['imageGeneration', 'vision', 'tools']),
  LOCAL_MODEL,
];

export const MANY_MODELS = [
  createModel('OpenRouter', 'Nous Research: Hermes 4 405B Instruct (extended context preview)', []),
  ...['mini', 'nano', 'Pro', 'Codex'].map((size) =>
    createModel('OpenAI', `GPT-5 ${size}`, ['tools']),
  ),
  ...MODELS,
];

export const CONVERSATION_ID = 'story';

/** A branch of alternating questions and replies, with the ids `0`, `1` and so on. */
export function createBranch(...entries: (string | Partial<BranchMessage>)[]): BranchMessage[] {
  return entries.map((entry, index) => ({
    id: String(index),
    conversationId: CONVERSATION_ID,
    parentId: index === 0 ? null : String(index - 1),
    role: index % 2 === 0 ? 'user' : 'assistant',
    text: '',
    reasoning: '',
    modelRef: SERVER_MODEL.modelRef,
    modelName: SERVER_MODEL.modelName,
    state: 'done',
    failure: null,
    notices: [],
    isLocalOnly: false,
    isImageRequest: false,
    createdAt: new Date(0),
    attachments: [],
    toolCalls: [],
    siblingIndex: 0,
    siblingCount: 1,
    ...(typeof entry === 'string' ? { text: entry } : entry),
  }));
}

export const CAPTIONS_REPLY = `Here are two, each **under 40 characters**:

| Channel | Caption |
| --- | --- |
| Blog | Our 36-hour country loaf |
| Newsletter | Worth the early alarm |

\`\`\`html
<figcaption class="hero">
  Our 36-hour country loaf
</figcaption>
\`\`\``;
