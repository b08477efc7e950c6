import { type ReactNode, useState } from 'react';

import { BlockList } from './block-list';
import { ImageOptionsContext } from './image-block';
import { createMarkdownParser } from './parser/markdown-parser';
import type { ImagePolicy } from './url-policy';

interface MarkdownProps {
  text: string;
  /** While true, unfinished markup at the end of `text` is completed or held back. */
  isStreaming: boolean;
  imagePolicy: ImagePolicy;
  onImagePress: (uri: string) => void;
}

/** Takes the width of its parent, which must not size itself to its content. */
export function Markdown({
  text,
  isStreaming,
  imagePolicy,
  onImagePress,
}: MarkdownProps): ReactNode {
  const [parseMarkdown] = useState(createMarkdownParser);
  return (
    <ImageOptionsContext value={{ imagePolicy, onImagePress }}>
      <BlockList blocks={parseMarkdown(text, isStreaming)} />
    </ImageOptionsContext>
  );
}
