import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import FolderPen from 'lucide-react-native/icons/folder-pen';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SheetLayout } from '@/components/sheet/sheet-layout';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { CountedFolder } from '@/db/folders';
import { formatChatCount } from '@/domain/chat-count';
import { spacing } from '@/theme/tokens';

interface FolderEditorViewProps {
  folders: CountedFolder[];
  onCreate: () => void;
  onRename: (folder: CountedFolder) => void;
  onReorder: (folder: CountedFolder, offset: -1 | 1) => void;
  onDelete: (folder: CountedFolder) => void;
  onDone: () => void;
}

export function FolderEditorView(props: FolderEditorViewProps): ReactNode {
  const { folders, onReorder } = props;
  return (
    <SheetLayout
      footer={<Button label="Done" onPress={props.onDone} variant="secondary" />}
      isList
      subtitle="Tap a folder to rename it."
      title="Edit folders"
    >
      {folders.map((folder, index) => (
        <View key={folder.id} style={styles.row}>
          <Touchable
            aria-label={`Rename ${folder.name}, ${formatChatCount(folder.conversationCount)}`}
            onPress={() => props.onRename(folder)}
            style={styles.name}
          >
            <Icon color="textSecondary" icon={FolderPen} />
            <View style={styles.text}>
              <Text numberOfLines={2} variant="label">
                {folder.name}
              </Text>
              <Text color="textSecondary" variant="caption">
                {formatChatCount(folder.conversationCount)}
              </Text>
            </View>
          </Touchable>
          <IconButton
            icon={ArrowUp}
            iconSize={18}
            isDisabled={index === 0}
            label={`Move ${folder.name} up`}
            onPress={() => onReorder(folder, -1)}
          />
          <IconButton
            icon={ArrowDown}
            iconSize={18}
            isDisabled={index === folders.length - 1}
            label={`Move ${folder.name} down`}
            onPress={() => onReorder(folder, 1)}
          />
          <IconButton
            color="danger"
            icon={Trash2}
            iconSize={18}
            label={`Delete ${folder.name}`}
            onPress={() => props.onDelete(folder)}
          />
        </View>
      ))}
      <ListRow color="accent" icon={FolderPlus} onPress={props.onCreate} title="New folder" />
    </SheetLayout>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', paddingEnd: spacing.xs },
  name: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: spacing.md,
    paddingStart: spacing.lg,
    paddingVertical: spacing.sm,
  },
  text: { alignItems: 'flex-start', flex: 1 },
});
