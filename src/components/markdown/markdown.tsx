import type { ReactNode } from 'react';

import { Text } from '../ui/text';
import type { ImagePolicy } from './url-policy';

export type { ImagePolicy };

interface MarkdownProps {
  text: string;
  isStreaming: boolean;
  imagePolicy: ImagePolicy;
  onImagePress: (uri: string) => void;
}

export function Markdown({ text }: MarkdownProps): ReactNode {
  return (
    <Text selectable variant="message">
      {text}
    </Text>
  );
}
