import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useEffect, useRef } from 'react';
import { askToConfirm } from '@/design-system';
import { guardBrowserExits } from '@/platform/guardBrowserExits';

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

  const ask = useCallback(async () => (isAllowed.current ||= await askToDiscard()), []);

  usePreventRemove(hasChanges, ({ data }) => {
    void ask().then((leaves) => leaves && navigation.dispatch(data.action));
  });

  const isGuarding = useIsFocused() && hasChanges;
  useEffect(() => {
    if (isGuarding) return guardBrowserExits({ isAllowed: () => isAllowed.current, ask });
  }, [isGuarding, ask]);

  return {
    allowLeaving: () => {
      isAllowed.current = true;
    },
  };
}
