import { startOfToday } from 'date-fns/startOfToday';
import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToDayChange(onChange: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function scheduleMidnightUpdate(): void {
    clearTimeout(timer);
    timer = setTimeout(updateDay, startOfTomorrow().getTime() - Date.now());
  }
  function updateDay(): void {
    onChange();
    scheduleMidnightUpdate();
  }

  scheduleMidnightUpdate();
  // Timers do not run while the app is suspended.
  const subscription = AppState.addEventListener('change', updateDay);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/** The start of the current day. The component renders again when the day changes. */
export function useToday(): Date {
  return new Date(useSyncExternalStore(subscribeToDayChange, () => startOfToday().getTime()));
}
