import type { ChatMessage } from '@/inference/llama-context';

export interface ScriptedReply {
  reasoning: string;
  text: string;
}

const SCRIPTS: [RegExp, ScriptedReply][] = [
  [
    /^(hello|hi|hey)\b/i,
    {
      reasoning: 'This is a greeting. I’ll answer briefly and offer to help.',
      text: 'Hello! I’m running on this device, so nothing you write leaves it and I work without a connection. What can I help you with?',
    },
  ],
  [
    /\b(long|story|essay)\b/i,
    {
      reasoning: 'They want something longer, so I’ll write it in several parts.',
      text: Array.from(
        { length: 12 },
        (_, index) =>
          `**Day ${index + 1}.** The printer set another page by hand, letter by letter, and locked the type in its frame. By evening the proof hung drying above the stove, and she read it twice before she slept.`,
      ).join('\n\n'),
    },
  ],
  [
    /\b(code|function|script)\b/i,
    {
      reasoning: 'A short function with one example will answer this best.',
      text: "Here’s a small function that turns a title into a slug:\n\n```js\nfunction toSlug(title) {\n  return title.trim().toLowerCase().replace(/[^a-z0-9]+/g, '-');\n}\n```\n\n`toSlug('Fresh Rye Bread')` gives `fresh-rye-bread`.",
    },
  ],
  [
    /\bchart\b/i,
    {
      reasoning: 'I can’t draw, but I can link to a picture.',
      text: 'Here is the chart:\n\n![chart](https://images.example/a.png)',
    },
  ],
];

/** The runner puts unanswered questions before the newest one, as earlier paragraphs. */
export function getLastParagraph({ content }: ChatMessage): string {
  const parts = typeof content === 'string' ? [{ type: 'text', text: content } as const] : content;
  const text = parts.map((part) => (part.type === 'text' ? part.text : '')).join('');
  return text.trim().split('\n\n').at(-1) ?? '';
}

export function selectScriptedReply(question: ChatMessage): ScriptedReply {
  const photoCount = typeof question.content === 'string' ? 0 : question.content.length - 1;
  if (photoCount > 0) {
    return {
      reasoning: 'I’ll look at the subject first, then at the light and the background.',
      text: `I looked at your ${photoCount === 1 ? 'photo' : `${photoCount} photos`} on this device. The subject sits near the centre in soft, even light, against a plain background. Would you like a caption or alt text?`,
    };
  }

  const text = getLastParagraph(question);
  const topic = text.length > 60 ? `${text.slice(0, 60)}…` : text;
  return (
    SCRIPTS.find(([pattern]) => pattern.test(text))?.[1] ?? {
      reasoning: 'A short plan is the most useful answer here. Three steps will do.',
      text: `Here’s how I’d approach “${topic}”:\n\n1. **Start with the goal.** Say in one sentence what a good result looks like.\n2. **List what you know.** The gaps show what to find out first.\n3. **Take one small step.** A rough first try teaches more than a long plan.\n\nTell me more and I’ll go into detail.`,
    }
  );
}
