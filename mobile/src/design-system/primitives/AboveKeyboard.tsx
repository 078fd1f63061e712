import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { joinClasses } from '../recipes';

interface Props {
  topInset: number;
  className?: string;
  children: ReactNode;
}

/** Fills the screen down to the keyboard. Android draws edge to edge, so it needs the padding as iOS does. */
export function AboveKeyboard({ topInset, className, children }: Props) {
  // The keyboard covers the home bar, so the room kept for that bar may go behind it.
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={{ flex: 1 }}>
      <View className={joinClasses('flex-1', className)} style={{ paddingTop: topInset }}>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}
