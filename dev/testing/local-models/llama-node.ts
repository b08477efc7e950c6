import type { CompletionResult, LlamaContext, ParsedOutput } from '@/inference/llama-context';

interface NodeCompletionResult extends CompletionResult {
  interrupted: boolean;
  tokens_evaluated: number;
  timings: { prompt_n: number };
}

interface NodeContext extends LlamaContext {
  completion(
    params: object,
    onToken: (output: ParsedOutput) => void,
  ): Promise<NodeCompletionResult>;
}

interface LlamaNode {
  loadModel(params: object): Promise<NodeContext>;
  toggleNativeLog(isEnabled: boolean): Promise<void>;
}

/** The package has TypeScript sources instead of declarations, and they fail our strict checks. */
export const { loadModel, toggleNativeLog } = jest.requireActual<LlamaNode>('@fugood/llama.node');
