import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Touchable } from '@/components/ui/touchable';
import { createStylesHook } from '@/theme/theme';
import { radii, sizes, spacing } from '@/theme/tokens';

const DOUBLE_TAP_INTERVAL_MS = 400;

interface SendOrStopButtonProps {
  isSendDisabled: boolean;
  onSend: () => void;
  /** While set, Stop replaces Send. */
  onStop?: () => void;
}

/**
 * Send and Stop share a position, so the second tap of a double tap on one would hit the other.
 * Each is therefore disabled for `DOUBLE_TAP_INTERVAL_MS` after a tap brings it on screen.
 */
export function SendOrStopButton(props: SendOrStopButtonProps): ReactNode {
  const { onStop } = props;
  const [isAfterStop, setIsAfterStop] = useTemporaryFlag(false);

  if (onStop) {
    const stopReply = (): void => {
      setIsAfterStop(true);
      onStop();
    };
    return <StopButton onPress={stopReply} />;
  }
  return (
    <IconButton
      color="textOnAccent"
      fill="accent"
      icon={ArrowUp}
      isDisabled={props.isSendDisabled || isAfterStop}
      label="Send"
      onPress={props.onSend}
    />
  );
}

function StopButton({ onPress }: { onPress: () => void }): ReactNode {
  const styles = useStyles();
  const [isNew] = useTemporaryFlag(true);
  return (
    <Touchable aria-label="Stop" isDisabled={isNew} onPress={onPress} style={styles.target}>
      <View style={styles.circle}>
        <View style={styles.square} />
      </View>
    </Touchable>
  );
}

/** Boolean state that returns to false after `DOUBLE_TAP_INTERVAL_MS`. */
function useTemporaryFlag(initialValue: boolean): [boolean, (isSet: boolean) => void] {
  const [isSet, setIsSet] = useState(initialValue);
  useEffect(() => {
    if (!isSet) return;
    const timer = setTimeout(() => setIsSet(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [isSet]);
  return [isSet, setIsSet];
}

const useStyles = createStylesHook((colors) => ({
  target: { height: sizes.touchTarget, padding: spacing.xs, width: sizes.touchTarget },
  circle: {
    alignItems: 'center',
    backgroundColor: colors.textPrimary,
    borderRadius: radii.pill,
    flex: 1,
    justifyContent: 'center',
  },
  square: { backgroundColor: colors.backgroundPrimary, borderRadius: 3, height: 12, width: 12 },
}));
