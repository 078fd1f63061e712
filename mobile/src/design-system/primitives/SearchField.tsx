import { useEffect, useRef } from 'react';
import { Platform, TextInput, type TextInputProps, View } from 'react-native';
import { CHIP_FILL, INPUT_TEXT, joinClasses } from '../recipes';
import { usePalette } from '../theme';
import { Icon } from './Icon';
import { RoundButton } from './RoundButton';

const WINDOW_OPENING_MS = 150;

interface Props extends TextInputProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, className, autoFocus, ...input }: Props) {
  const palette = usePalette();
  const field = useRef<TextInput>(null);
  // Android raises no keyboard for a field that takes the focus while its sheet's window is still opening.
  const focusesLater = autoFocus && Platform.OS === 'android';
  useEffect(() => {
    if (!focusesLater) return;
    const timer = setTimeout(() => field.current?.focus(), WINDOW_OPENING_MS);
    return () => clearTimeout(timer);
  }, [focusesLater]);

  return (
    <View
      className={joinClasses(
        'flex-row items-center gap-2.5 rounded-control pl-4 web:focus-within:border-accent-ink',
        CHIP_FILL,
        className,
      )}
    >
      <Icon name="search" size={18} tone="muted" />
      <TextInput
        ref={field}
        autoFocus={autoFocus && !focusesLater}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.muted}
        cursorColor={palette.accentInk}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        className={joinClasses(INPUT_TEXT, 'min-h-12 px-0')}
        {...input}
      />
      {input.value !== '' && (
        <RoundButton
          icon="x"
          label="Clear search"
          variant="bare"
          tone="muted"
          onPress={() => input.onChangeText('')}
        />
      )}
    </View>
  );
}
