import type { LucideIcon } from 'lucide-react-native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import FileText from 'lucide-react-native/icons/file-text';
import Gauge from 'lucide-react-native/icons/gauge';
import List from 'lucide-react-native/icons/list';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import Settings2 from 'lucide-react-native/icons/settings-2';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Wrench from 'lucide-react-native/icons/wrench';

import type { ToolCategory } from '@/domain/tools/tool-action';

export const TOOL_ICONS: Record<ToolCategory, LucideIcon> = {
  read: FileText,
  list: List,
  seo: Gauge,
  traffic: ChartLine,
  draft: FilePenLine,
  edit: Pencil,
  publish: Send,
  delete: Trash2,
  settings: Settings2,
  other: Wrench,
};
