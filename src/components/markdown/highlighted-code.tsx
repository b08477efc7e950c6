import type { ReactNode } from 'react';

import { Text } from '../ui/text';

interface HighlightedCodeProps {
  code: string;
  language: string;
}

export function HighlightedCode({ code }: HighlightedCodeProps): ReactNode {
  return (
    <Text selectable variant="code">
      {code}
    </Text>
  );
}
