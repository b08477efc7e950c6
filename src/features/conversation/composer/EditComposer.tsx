import { useMutation } from '@tanstack/react-query';
import Pencil from 'lucide-react-native/icons/pencil';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { showFailure } from '@/components/ui/toast';
import type { BranchMessage } from '@/domain/message';
import { PhotoStrip } from '@/features/photos/PhotoStrip';
import type { QuestionInput } from '@/generation/generation-manager';
import { createStylesHook } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

import { ComposerView } from './ComposerView';

interface EditComposerProps {
  message: BranchMessage;
  /** Reports whether the text differs from the message's. */
  onChange: (hasChanges: boolean) => void;
  onSubmit: (input: QuestionInput) => Promise<void>;
  onCancel: () => void;
  /** Set while a reply is being written. */
  onStop?: () => void;
}

/** Takes the composer's position while a question is edited. The draft stays stored. */
export function EditComposer({ message, ...props }: EditComposerProps): ReactNode {
  const styles = useStyles();
  const [text, setText] = useState(message.text);
  const [photos, setPhotos] = useState(message.attachments);
  const submission = useMutation({ mutationFn: props.onSubmit, onError: showFailure });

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
          label="Cancel editing"
          onPress={props.onCancel}
        />
      </View>
      <PhotoStrip
        isImporting={false}
        onRemove={(id) => setPhotos(photos.filter((photo) => photo.id !== id))}
        photos={photos}
      />
    </>
  );

  return (
    <ComposerView
      autoFocus
      header={header}
      isBusy={submission.isPending}
      onChangeText={(newText) => {
        setText(newText);
        props.onChange(newText !== message.text);
      }}
      onSend={() => submission.mutate({ text, attachmentIds: photos.map(({ id }) => id) })}
      onStop={props.onStop}
      photoCount={photos.length}
      placeholder="Edit your message"
      text={text}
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
