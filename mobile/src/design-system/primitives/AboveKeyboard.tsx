import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { joinClasses } from '../recipes';

interface Props {
  topInset: number;
  className?: string;
  children: ReactNode;
}

/** Fills the screen down to the keyboard. Android draws edge to edge, so it needs the padding as iOS does. */
export function AboveKeyboard({ topInset, className, children }: Props) {
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <View className={joinClasses('flex-1', className)} style={{ paddingTop: topInset }}>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}
