import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import { createStylesHook } from '@/theme/theme';
import { radii, sizes, spacing, typography } from '@/theme/tokens';

import { Icon } from './icon';
import { IconButton } from './icon-button';
import { useInputColors } from './use-input-colors';

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessible name. */
  placeholder: string;
  autoFocus?: boolean;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  const inputColors = useInputColors();
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Icon color="textSecondary" icon={Search} size={18} />
      <TextInput
        {...props}
        {...inputColors}
        aria-label={props.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {props.value !== '' && (
        <IconButton
          color="textSecondary"
          icon={CircleX}
          iconSize={18}
          label="Clear search"
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: {
    alignItems: 'center',
    backgroundColor: colors.backgroundControl,
    borderRadius: radii.control,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingStart: spacing.md,
  },
  input: {
    color: colors.textPrimary,
    flex: 1,
    fontFamily: typography.message.fontFamily,
    fontSize: typography.message.fontSize,
    minHeight: sizes.touchTarget,
    minWidth: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    padding: 0,
  },
}));
