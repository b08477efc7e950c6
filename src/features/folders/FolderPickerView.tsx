import FolderIcon from 'lucide-react-native/icons/folder';
import FolderMinus from 'lucide-react-native/icons/folder-minus';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import type { ReactNode } from 'react';

import { SheetLayout } from '@/components/sheet/sheet-layout';
import { ListRow } from '@/components/ui/list-row';
import type { Folder } from '@/domain/folder';

export type FolderChoice = Folder | 'noFolder' | 'newFolder';

interface FolderPickerViewProps {
  folders: Folder[];
  selectedFolderId: string | null;
  onChoose: (choice: FolderChoice) => void;
}

export function FolderPickerView(props: FolderPickerViewProps): ReactNode {
  const { folders, selectedFolderId, onChoose } = props;
  return (
    <SheetLayout isList title="Move to folder">
      <ListRow
        icon={FolderMinus}
        isSelected={selectedFolderId === null}
        onPress={() => onChoose('noFolder')}
        title="No folder"
      />
      {folders.map((folder) => (
        <ListRow
          icon={FolderIcon}
          isSelected={folder.id === selectedFolderId}
          key={folder.id}
          onPress={() => onChoose(folder)}
          title={folder.name}
        />
      ))}
      <ListRow
        color="accent"
        icon={FolderPlus}
        onPress={() => onChoose('newFolder')}
        title="New folder"
      />
    </SheetLayout>
  );
}
