import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { askToConfirm } from '@/design-system';

export const askToDiscard = (): Promise<boolean> =>
  askToConfirm({
    title: 'Discard your changes?',
    message: 'What you changed here has not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  });

/** Asks before the user leaves a changed form. After saving, call `allowLeaving` and then navigate. */
export function useLeaveGuard(hasChanges: boolean): { allowLeaving: () => void } {
  const navigation = useNavigation();
  const isAllowed = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    const decision = isAllowed.current ? Promise.resolve(true) : askToDiscard();
    void decision.then((leaves) => {
      if (leaves) navigation.dispatch(data.action);
    });
  });

  // A browser can also reload or close the page, and then asks in its own words.
  useEffect(() => {
    if (!hasChanges || Platform.OS !== 'web') return;
    const ask = (event: Event) => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [hasChanges]);

  return {
    allowLeaving: () => {
      isAllowed.current = true;
    },
  };
}
