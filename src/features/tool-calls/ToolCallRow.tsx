import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { ToolCall } from '@/domain/tool-call';
import { describeAction } from '@/domain/tools/tool-action';
import { describeCallState } from '@/domain/tools/tool-call-state';
import { useTheme } from '@/theme/theme';
import { sizes, spacing } from '@/theme/tokens';

import { PHASE_APPEARANCES } from './phase-appearance';
import { TOOL_ICONS } from './tool-icons';

interface ToolCallRowProps {
  call: ToolCall;
  subjectTitle: string | null;
  /** The call that the approval sheet decides next. */
  isReviewable: boolean;
  onPress: () => void;
}

const ICON_SIZE = 18;
const ICON_GAP = 10;
const REVIEW_APPEARANCE = { color: 'accent', icon: ChevronRight } as const;

export function ToolCallRow(props: ToolCallRowProps): ReactNode {
  const { call, subjectTitle, isReviewable, onPress } = props;
  const { colors } = useTheme();
  const action = describeAction(call, { title: subjectTitle });
  const { phase, title, note, ...state } = describeCallState(call, action);
  const statusLabel = isReviewable ? 'Review' : state.statusLabel;
  const { color, icon } = isReviewable ? REVIEW_APPEARANCE : PHASE_APPEARANCES[phase];
  const isIconSufficient = phase === 'inProgress' || (phase === 'done' && !call.mutating);

  return (
    <Touchable
      accessibilityHint={isReviewable ? 'Opens the approval' : 'Shows the arguments and result'}
      aria-busy={phase === 'inProgress'}
      aria-label={`${title}. ${statusLabel}. ${note ?? ''}`.trim()}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.line}>
        <Icon color="textSecondary" icon={TOOL_ICONS[action.category]} size={ICON_SIZE} />
        <Text numberOfLines={3} style={styles.title}>
          {title}
        </Text>
        <View style={styles.status}>
          {!isIconSufficient && (
            <Text color={color} style={styles.statusLabel} variant="captionStrong">
              {statusLabel}
            </Text>
          )}
          {phase === 'inProgress' ? (
            <ActivityIndicator aria-hidden color={colors.textSecondary} size="small" />
          ) : (
            <Icon color={color} icon={icon} size={16} />
          )}
        </View>
      </View>
      {note !== null && (
        <Text color="textSecondary" style={styles.note} variant="caption">
          {note}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: spacing.xxs,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  line: { alignItems: 'center', flexDirection: 'row', gap: ICON_GAP },
  title: { flex: 1 },
  note: { marginStart: ICON_SIZE + ICON_GAP },
  status: { alignItems: 'center', flexDirection: 'row', gap: spacing.xs, maxWidth: '42%' },
  statusLabel: { flexShrink: 1, textAlign: 'right' },
});
