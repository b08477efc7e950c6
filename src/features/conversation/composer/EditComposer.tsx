import Pencil from 'lucide-react-native/icons/pencil';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { showFailure } from '@/components/ui/toast';
import { type EditDraft, updateEditDraftText } from '@/db/edit-drafts';
import { PhotoStrip } from '@/features/photos/PhotoStrip';
import { useDraftPhotos } from '@/features/photos/use-draft-photos';
import type { QuestionInput } from '@/generation/generation-manager';
import { createStylesHook } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

import { ComposerView } from './ComposerView';
import { useDraft } from './use-draft';

interface EditComposerProps {
  editDraft: EditDraft;
  /** Resolves with false when nothing was stored. */
  onSubmit: (input: QuestionInput) => Promise<boolean>;
  onCancel: () => void;
  /** Set while a reply is being written. */
  onStop?: () => void;
}

/** Replaces `DraftComposer` while a question is edited. */
export function EditComposer({ editDraft, ...props }: EditComposerProps): ReactNode {
  const styles = useStyles();
  const draft = useDraft(editDraft.questionId, {
    initialText: editDraft.text,
    saveText: updateEditDraftText,
  });
  const { photos, isUpdating, isImporting, addPhotos, removePhoto } = useDraftPhotos(
    editDraft.questionId,
  );

  const storeEdit = (text: string): Promise<boolean> =>
    props.onSubmit({ text, attachmentIds: photos.map(({ id }) => id) });

  const cancelEdit = (): void => {
    draft.flush();
    props.onCancel();
  };

  const header = (
    <>
      <View style={styles.bar}>
        <Icon color="accent" icon={Pencil} size={15} />
        <Text color="accent" style={styles.title} variant="captionStrong">
          Editing message
        </Text>
        <IconButton
          color="textSecondary"
          icon={X}
          iconSize={18}
          isDisabled={isImporting}
          label="Cancel editing"
          onPress={cancelEdit}
        />
      </View>
      <PhotoStrip isImporting={isImporting} onRemove={removePhoto} photos={photos} />
    </>
  );

  return (
    <ComposerView
      autoFocus
      header={header}
      isBusy={isUpdating || draft.isSending}
      onAddPhotos={addPhotos}
      onChangeText={draft.setText}
      onSend={() => void draft.send(storeEdit).catch(showFailure)}
      onStop={props.onStop}
      photoCount={photos.length}
      placeholder="Edit your message"
      text={draft.text}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    alignItems: 'center',
    borderBottomColor: colors.separator,
    borderBottomWidth: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingEnd: spacing.xs,
    paddingStart: spacing.lg,
  },
  title: { flex: 1 },
}));
