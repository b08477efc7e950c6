import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Copy from 'lucide-react-native/icons/copy';
import GitBranch from 'lucide-react-native/icons/git-branch';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { BranchMessage } from '@/domain/message';
import { sizes, spacing } from '@/theme/tokens';

import type { MessageAction, MessageActionHandler } from './message-action';

const ICON_SIZE = 17;
/** Aligns the first icon, not its touch target, with the edge of the text. */
const EDGE_OFFSET = -(sizes.touchTarget - ICON_SIZE) / 2;

interface MessageActionsProps {
  message: BranchMessage;
  onAction: MessageActionHandler;
}

export function MessageActions({ message, onAction }: MessageActionsProps): ReactNode {
  const { siblingIndex, siblingCount } = message;

  const renderButton = (
    action: MessageAction,
    label: string,
    icon: LucideIcon,
    isDisabled = false,
  ): ReactNode => (
    <IconButton
      color="textSecondary"
      icon={icon}
      iconSize={ICON_SIZE}
      isDisabled={isDisabled}
      label={label}
      onPress={() => onAction(action, message)}
    />
  );

  const copyButton = message.text !== '' && renderButton('copy', 'Copy', Copy);
  const branchButton = renderButton('branch', 'Branch', GitBranch);
  const siblingSwitcher = siblingCount > 1 && (
    <View style={styles.switcher}>
      {renderButton('showPreviousSibling', 'Previous version', ChevronLeft, siblingIndex === 0)}
      <Text
        accessibilityLabel={`Version ${siblingIndex + 1} of ${siblingCount}`}
        color="textSecondary"
        style={styles.siblingPosition}
        variant="caption"
      >
        {`${siblingIndex + 1}/${siblingCount}`}
      </Text>
      {renderButton(
        'showNextSibling',
        'Next version',
        ChevronRight,
        siblingIndex === siblingCount - 1,
      )}
    </View>
  );

  if (message.role === 'user') {
    return (
      <View style={[styles.row, styles.questionRow]}>
        {siblingSwitcher}
        {branchButton}
        {renderButton('edit', 'Edit', Pencil)}
        {copyButton}
      </View>
    );
  }

  return (
    <View style={[styles.row, styles.replyRow]}>
      {siblingSwitcher}
      {copyButton}
      {message.state !== 'error' && renderButton('regenerate', 'Regenerate', RefreshCw)}
      {message.state !== 'error' && branchButton}
      <Touchable
        aria-label={`${message.modelName}. Try another model`}
        onPress={() => onAction('regenerateWithAnotherModel', message)}
        style={styles.model}
      >
        <Text color="textSecondary" numberOfLines={1} style={styles.modelName} variant="caption">
          {message.modelName}
        </Text>
        <Icon color="textSecondary" icon={ChevronDown} size={14} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', marginBottom: -spacing.sm },
  questionRow: { justifyContent: 'flex-end', marginEnd: EDGE_OFFSET + spacing.xs },
  replyRow: { marginStart: EDGE_OFFSET },
  switcher: { alignItems: 'center', flexDirection: 'row' },
  siblingPosition: {
    fontVariant: ['tabular-nums'],
    marginHorizontal: -spacing.sm,
    pointerEvents: 'none',
  },
  model: {
    alignItems: 'center',
    flexDirection: 'row',
    flexShrink: 1,
    gap: spacing.xxs,
    justifyContent: 'flex-end',
    marginStart: 'auto',
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
  },
  modelName: { flexShrink: 1 },
});
