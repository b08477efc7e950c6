import type { JsonObject } from '@/domain/json';

import type { SiteContent } from '../content/site-content';
import type { FakeToolCall } from '../content/site-tools';

export interface ModelPrompt {
  modelId: string;
  /** Oldest first; the last one is the question. */
  messages: { role: string; text: string }[];
  photoCount: number;
  /** The tools that the model may call. Empty when tools are off. */
  toolNames: string[];
  /** The names of the attached knowledge bases. */
  knowledgeBases: string[];
  isImageRequest: boolean;
}

export type ToolCallResult = 'done' | 'failed' | 'rejected';

/** The ways in which a reply goes wrong. Each ends the reply. */
export type FaultStep =
  { type: 'refusal'; message: string } | { type: 'dropConnection' } | { type: 'malformedEvent' };

/** A string streams word by word. */
export type ReplyStep =
  | string
  | { type: 'slowText'; text: string }
  | { type: 'reasoning'; text: string }
  | { type: 'image' }
  | ({ type: 'toolCall' } & FakeToolCall)
  /** Sends nothing until `until` resolves, or for good without it. */
  | { type: 'pause'; until?: Promise<void> }
  | FaultStep;

/** Yielding a `toolCall` step returns how that call ended. */
export type ReplyScript<Return = void> = Generator<ReplyStep, Return, ToolCallResult>;

export interface ScriptContext {
  prompt: ModelPrompt;
  question: string;
  content: SiteContent;
  /** How often this question was asked before, so that a regenerated reply differs. */
  attemptIndex: number;
}

export function callTool(tool: string, args: JsonObject = {}): ReplyStep {
  return { type: 'toolCall', tool, args };
}

export function pickVariant<Variant>(
  { attemptIndex }: ScriptContext,
  variants: Variant[],
): Variant {
  return variants[attemptIndex % variants.length]!;
}
