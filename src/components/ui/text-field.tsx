import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { createStylesHook } from '@/theme/theme';
import { radii, spacing, typography } from '@/theme/tokens';

import { Text } from './text';
import { useErrorAnnouncement } from './use-error-announcement';
import { useInputColors } from './use-input-colors';

interface TextFieldProps extends TextInputProps {
  label: string;
  hint?: string;
  error?: string | null;
  /** A control inside the field, such as Paste. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({ label, hint, error, trailing, ...props }: TextFieldProps): ReactNode {
  const inputColors = useInputColors();
  const styles = useStyles();
  useErrorAnnouncement(error);
  return (
    <View style={styles.field}>
      <Text aria-hidden color="textSecondary" variant="captionStrong">
        {label}
      </Text>
      <View style={[styles.box, !!error && styles.invalid]}>
        <TextInput aria-label={label} {...inputColors} {...props} style={styles.input} />
        {trailing}
      </View>
      {!!error && (
        <Text aria-live="polite" color="danger" role="alert" variant="caption">
          {error}
        </Text>
      )}
      {!error && hint !== undefined && (
        <Text color="textSecondary" variant="caption">
          {hint}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: { gap: 6 },
  box: {
    alignItems: 'center',
    backgroundColor: colors.backgroundControl,
    borderColor: 'transparent',
    borderRadius: radii.control,
    borderWidth: 1,
    flexDirection: 'row',
  },
  invalid: { borderColor: colors.danger },
  input: {
    color: colors.textPrimary,
    flex: 1,
    fontFamily: typography.message.fontFamily,
    fontSize: typography.message.fontSize,
    minHeight: 48,
    minWidth: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    paddingHorizontal: spacing.md,
  },
}));
