import FolderIcon from 'lucide-react-native/icons/folder';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Settings2 from 'lucide-react-native/icons/settings-2';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import type { Folder } from '@/domain/folder';
import { spacing } from '@/theme/tokens';

export interface FolderChipsProps {
  folders: Folder[];
  /** Null selects every conversation. */
  selectedFolderId: string | null;
  onSelect: (folderId: string | null) => void;
  onCreate: () => void;
  onEdit: () => void;
}

export function FolderChips(props: FolderChipsProps): ReactNode {
  const { folders, selectedFolderId, onSelect, onCreate, onEdit } = props;
  const hasFolders = folders.length > 0;
  return (
    <ScrollView
      contentContainerStyle={styles.content}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
    >
      <View aria-label="Folders" role="radiogroup" style={styles.group}>
        <Chip
          isSelected={selectedFolderId === null}
          label="All"
          onPress={() => onSelect(null)}
          role="radio"
        />
        {folders.map(({ id, name }) => (
          <Chip
            icon={FolderIcon}
            isSelected={id === selectedFolderId}
            key={id}
            label={name}
            onLongPress={() => onEdit()}
            onPress={() => onSelect(id)}
            role="radio"
          />
        ))}
      </View>
      <Chip
        aria-label="New folder"
        icon={FolderPlus}
        label={hasFolders ? undefined : 'New folder'}
        onPress={() => onCreate()}
      />
      {hasFolders && <Chip aria-label="Edit folders" icon={Settings2} onPress={() => onEdit()} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  group: { flexDirection: 'row', gap: spacing.sm },
});
