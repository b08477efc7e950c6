import type { ReplyEvent } from '@/domain/reply';

import { isSameOrigin } from '../http/site-authorization';

const GENERATED_IMAGE_PATTERN = /!\[Generated Image\]\((https?:\/\/[^\s)]+)\)/g;

/** Joins the text of a reply's rounds. A round is the model's output between two tool calls. */
export interface ReplyText {
  appendDelta(delta: string): void;
  /** Applies the `reply` of an `end` frame, which is the final text of the current round only. */
  applyFinalText(reply: string): void;
  endRound(): void;
  getText(): string;
}

export function createReplyText(baseUrl: string, onEvent: (event: ReplyEvent) => void): ReplyText {
  let earlierText = '';
  let roundText = '';

  function getText(): string {
    return earlierText && roundText ? `${earlierText}\n\n${roundText}` : earlierText + roundText;
  }

  function appendDelta(delta: string): void {
    const isRoundStart = roundText === '';
    const text = isRoundStart && earlierText ? delta.trimStart() : delta;
    if (text === '') return;
    roundText += text;
    onEvent({ type: 'textDelta', text: isRoundStart && earlierText ? `\n\n${text}` : text });
  }

  function applyFinalText(reply: string): void {
    const { text, imageUrls } = extractGeneratedImages(reply, baseUrl);
    const isStreamed = roundText.trimEnd().endsWith(text);
    if (!isStreamed && text.startsWith(roundText)) {
      appendDelta(text.slice(roundText.length));
    } else if (!isStreamed) {
      roundText = text;
      onEvent({ type: 'textReplaced', text: getText() });
    }
    for (const url of imageUrls) onEvent({ type: 'image', url });
  }

  function endRound(): void {
    earlierText = getText();
    roundText = '';
  }

  return { appendDelta, applyFinalText, endRound, getText };
}

/**
 * The plugin appends each generated image to the reply as Markdown. A model can write the same
 * markup and the app downloads what is extracted, so an image on another origin stays in the text.
 */
function extractGeneratedImages(
  reply: string,
  baseUrl: string,
): { text: string; imageUrls: string[] } {
  const imageUrls: string[] = [];
  const text = reply.replace(GENERATED_IMAGE_PATTERN, (markup, url: string) => {
    if (!isSameOrigin(url, baseUrl)) return markup;
    imageUrls.push(url);
    return '';
  });
  return { text: text.trim(), imageUrls };
}
