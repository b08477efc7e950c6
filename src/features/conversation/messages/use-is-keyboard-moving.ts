import { type RefObject, useEffect, useEffectEvent, useRef } from 'react';
import { KeyboardEvents } from 'react-native-keyboard-controller';

/** True while the keyboard opens or closes. Calls `onAnimationEnd` when it has finished. */
export function useIsKeyboardMoving(onAnimationEnd: () => void): RefObject<boolean> {
  const isMoving = useRef(false);
  const notifyAnimationEnd = useEffectEvent(onAnimationEnd);

  useEffect(() => {
    const handleStart = (): void => {
      isMoving.current = true;
    };
    const handleEnd = (): void => {
      isMoving.current = false;
      notifyAnimationEnd();
    };
    const subscriptions = [
      KeyboardEvents.addListener('keyboardWillShow', handleStart),
      KeyboardEvents.addListener('keyboardWillHide', handleStart),
      KeyboardEvents.addListener('keyboardDidShow', handleEnd),
      KeyboardEvents.addListener('keyboardDidHide', handleEnd),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  return isMoving;
}
