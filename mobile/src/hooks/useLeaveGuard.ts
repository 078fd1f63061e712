import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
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

  return {
    allowLeaving: () => {
      isAllowed.current = true;
    },
  };
}
