import FolderInput from 'lucide-react-native/icons/folder-input';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';

/** What a swipe reveals and a screen reader lists. */
export const ROW_ACTIONS = [
  { name: 'move', label: 'Move', icon: FolderInput },
  { name: 'rename', label: 'Rename', icon: Pencil },
  { name: 'delete', label: 'Delete', icon: Trash2 },
] as const;

export type RowAction = 'open' | 'showMenu' | (typeof ROW_ACTIONS)[number]['name'];
