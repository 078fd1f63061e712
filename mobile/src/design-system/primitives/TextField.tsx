import { type ReactNode, type Ref, useState } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { INPUT_TEXT, inputBox, joinClasses } from '../recipes';
import { usePalette } from '../theme';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface TextFieldProps extends TextInputProps, FieldFrameProps {
  /** Shows a counter. Longer text is kept, so that a paste is never cut without a word. */
  limit?: number;
  icon?: IconName;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  limit,
  icon,
  trailing,
  className,
  ...input
}: TextFieldProps) {
  const palette = usePalette();
  const [isFocused, setFocused] = useState(false);
  const length = input.value?.trim().length ?? 0;
  // iOS lifts a multiline field above the keyboard only if the field itself does not scroll.
  const growsWithText = Platform.OS === 'ios' && input.multiline && !StyleSheet.flatten(input.style)?.height;
  const counter = limit !== undefined && length > 0 && (
    <Text variant="caption" tone={length > limit ? 'danger' : 'muted'}>
      {length}/{limit}
    </Text>
  );
  return (
    <FieldFrame label={label} error={error} hint={hint} aside={counter} className={className}>
      <View className={inputBox({ isFocused, hasError: Boolean(error) })}>
        {icon && <Icon name={icon} size={18} tone="muted" />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          placeholderTextColor={palette.muted}
          cursorColor={palette.accentInk}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          scrollEnabled={!growsWithText}
          {...input}
          className={joinClasses(INPUT_TEXT, 'px-0', input.multiline ? 'min-h-28 py-3.5' : 'min-h-[52px]')}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
}
