import { millisecondsInMinute } from 'date-fns/constants';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToClock(onChange: () => void): () => void {
  const timer = setInterval(onChange, millisecondsInMinute);
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

const getMinuteIndex = () => Math.floor(Date.now() / millisecondsInMinute);

/** The current time, to the minute. Renders again as it advances and when the app is reopened. */
export function useCurrentMinute(): Date {
  return new Date(useSyncExternalStore(subscribeToClock, getMinuteIndex) * millisecondsInMinute);
}
