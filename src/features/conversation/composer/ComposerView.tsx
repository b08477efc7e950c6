import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode, Ref } from 'react';
import { ScrollView, TextInput, useWindowDimensions, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useErrorAnnouncement } from '@/components/ui/use-error-announcement';
import { useInputColors } from '@/components/ui/use-input-colors';
import { findQuestionFailure } from '@/domain/question';
import { createStylesHook } from '@/theme/theme';
import { radii, sizes, spacing, typography } from '@/theme/tokens';

import { EdgeFade } from '../EdgeFade';
import { SendOrStopButton } from './SendOrStopButton';

const MAX_LINE_COUNT = 6;
const LINE_HEIGHT = typography.label.lineHeight;
const INPUT_PADDING_TOP = 14;
const INPUT_PADDING_BOTTOM = 8;

interface ComposerViewProps {
  text: string;
  placeholder: string;
  photoCount: number;
  /** Blocks Send, for example while a photo is being imported. */
  isBusy?: boolean;
  autoFocus?: boolean;
  /** Above the field: the photo strip, or the bar of an edit. */
  header?: ReactNode;
  chips?: ReactNode;
  inputRef?: Ref<TextInput>;
  onChangeText: (text: string) => void;
  onSend: () => void;
  onAddPhotos: () => void;
  /** While set, Stop replaces Send. */
  onStop?: () => void;
}

export function ComposerView({ inputRef, isBusy = false, ...props }: ComposerViewProps): ReactNode {
  const inputColors = useInputColors();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const maxHeight =
    MAX_LINE_COUNT * LINE_HEIGHT * fontScale + INPUT_PADDING_TOP + INPUT_PADDING_BOTTOM;
  const failure = findQuestionFailure(props.text, props.photoCount);
  // An empty composer disables Send, and needs no explanation.
  const visibleFailure = props.text.trim() === '' && props.photoCount === 0 ? null : failure;
  useErrorAnnouncement(visibleFailure?.title);

  return (
    <View style={[styles.composer, visibleFailure && styles.invalid]}>
      {props.header}
      <TextInput
        {...inputColors}
        aria-label="Message"
        autoFocus={props.autoFocus}
        multiline
        onChangeText={props.onChangeText}
        placeholder={props.placeholder}
        ref={inputRef}
        style={[styles.input, { maxHeight }]}
        value={props.text}
      />
      {visibleFailure && (
        <Text aria-live="polite" color="danger" role="alert" style={styles.error} variant="caption">
          {`${visibleFailure.title}. ${visibleFailure.detail}`}
        </Text>
      )}
      <View style={styles.toolbar}>
        <IconButton icon={Plus} iconSize={22} label="Add photos" onPress={props.onAddPhotos} />
        <View style={styles.chipArea}>
          <ScrollView
            contentContainerStyle={styles.chips}
            horizontal
            keyboardShouldPersistTaps="handled"
            showsHorizontalScrollIndicator={false}
          >
            {props.chips}
          </ScrollView>
          <EdgeFade color="backgroundElevated" edge="right" style={styles.chipFade} />
        </View>
        <SendOrStopButton
          isSendDisabled={failure !== null || isBusy}
          onSend={props.onSend}
          onStop={props.onStop}
        />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  composer: {
    backgroundColor: colors.backgroundElevated,
    borderColor: colors.separator,
    borderRadius: radii.composer,
    borderWidth: 1,
    flexShrink: 1,
  },
  invalid: { borderColor: colors.danger },
  input: {
    color: colors.textPrimary,
    flexShrink: 1,
    fontFamily: typography.message.fontFamily,
    fontSize: typography.message.fontSize,
    lineHeight: LINE_HEIGHT,
    minHeight: sizes.touchTarget,
    outlineStyle: 'solid',
    outlineWidth: 0,
    paddingBottom: INPUT_PADDING_BOTTOM,
    paddingHorizontal: spacing.lg,
    paddingTop: INPUT_PADDING_TOP,
    textAlignVertical: 'top',
  },
  error: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  toolbar: {
    alignItems: 'center',
    flexDirection: 'row',
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  chipArea: { flex: 1 },
  chips: { alignItems: 'center', gap: 6, paddingEnd: spacing.xl },
  chipFade: { bottom: 0, right: 0, top: 0, width: spacing.xl },
}));
