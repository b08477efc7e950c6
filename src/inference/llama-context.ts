// The subset of llama.rn that the app uses. Its Node counterpart, llama.node, has it too.

type ChatPart = { type: 'text'; text: string } | { type: 'image_url'; image_url: { url: string } };

export interface ChatMessage {
  role: 'user' | 'assistant';
  content: string | ChatPart[];
}

interface ContextParams {
  model: string;
  n_ctx: number;
  n_batch: number;
  n_parallel: number;
  use_mlock: boolean;
  ctx_shift: boolean;
}

export interface CompletionParams {
  messages: ChatMessage[];
  jinja: true;
  reasoning_format: 'auto';
  enable_thinking: boolean;
  thinking_budget_tokens: number;
}

/** Both fields hold the whole output so far, and are absent while they are empty. */
export interface ParsedOutput {
  content?: string;
  reasoning_content?: string;
}

export interface CompletionResult extends ParsedOutput {
  context_full: boolean;
}

export interface LlamaContext {
  completion(
    params: CompletionParams,
    onToken: (output: ParsedOutput) => void,
  ): Promise<CompletionResult>;
  /** Only sets a flag. llama.rn declares a promise but returns undefined. */
  stopCompletion(): unknown;
  tokenize(text: string): Promise<{ tokens: ArrayLike<number> }>;
  initMultimodal(params: { path: string; image_max_tokens: number }): Promise<boolean> | boolean;
  clearCache(shouldClearData: boolean): Promise<void> | void;
  release(): Promise<void>;
}

export type LoadLlamaContext = (params: ContextParams) => Promise<LlamaContext>;

/** llama.rn removes the scheme of a file URI but leaves its percent escapes. */
export function toNativePath(uri: string): string {
  return uri.startsWith('file://') ? decodeURIComponent(uri.slice('file://'.length)) : uri;
}
