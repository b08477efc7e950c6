import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Server from 'lucide-react-native/icons/server';
import SquareFunction from 'lucide-react-native/icons/square-function';

import type { ExtensionType } from '@/domain/extension';

export const EXTENSION_ICONS: Record<ExtensionType, LucideIcon> = {
  knowledgeBase: BookOpen,
  mcpServer: Server,
  function: SquareFunction,
};
