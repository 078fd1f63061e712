import { useEffect } from 'react';
import { AccessibilityInfo, Keyboard, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { describeFailure } from '@/api/failures';
import { createStacking } from '../stacking';
import { POST_BUTTON_RISE, TAB_BAR_HEIGHT } from '../tokens';
import { Callout, type CalloutProps } from './Callout';

const SHOWN_MS = 4000;
const SHOWN_WITH_ACTION_MS = 8000;

type ToastOptions = Pick<CalloutProps, 'tone' | 'icon' | 'action'>;

const useToasts = create<{ toast?: CalloutProps }>(() => ({}));
const useIsNewestOutlet = createStacking();
const dismiss = () => useToasts.setState({ toast: undefined });

export function showToast(message: string, options: ToastOptions = {}): void {
  useToasts.setState({ toast: { message, tone: 'accent', ...options } });
  // VoiceOver has no live regions.
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
}

export const showFailure = (error: unknown): void => showToast(describeFailure(error), { tone: 'danger' });

/** The app has one outlet and each open sheet another. The newest draws the toast, so that no sheet covers it. */
export function ToastOutlet({ isInSheet = false }) {
  const insets = useSafeAreaInsets();
  const toast = useToasts((state) => state.toast);
  const isNewest = useIsNewestOutlet();

  // The app's own outlet keeps the time, which a sheet's opening must not start again.
  useEffect(() => {
    if (!toast || isInSheet) return;
    const timer = setTimeout(dismiss, toast.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast, isInSheet]);

  if (!toast || !isNewest) return null;
  const { action } = toast;
  const act = () => {
    dismiss();
    action?.onPress();
  };
  // Above the tab bar and any footer, where it covers only what can be scrolled, unless that place is taken.
  const position =
    isInSheet || Keyboard.isVisible()
      ? { top: insets.top + 8 }
      : { bottom: insets.bottom + TAB_BAR_HEIGHT + POST_BUTTON_RISE + 8 };
  return (
    <View
      className="absolute inset-x-4 items-center"
      style={{ ...position, pointerEvents: action ? 'auto' : 'none' }}
    >
      <Callout
        {...toast}
        action={action && { ...action, onPress: act }}
        onPutAway={action && dismiss}
        className="w-full max-w-lg shadow-lg"
      />
    </View>
  );
}
