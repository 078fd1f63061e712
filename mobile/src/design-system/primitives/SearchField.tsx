import type { Ref } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { CHIP_FILL, INPUT_TEXT, joinClasses } from '../recipes';
import { usePalette } from '../theme';
import { Icon } from './Icon';
import { RoundButton } from './RoundButton';

interface Props extends TextInputProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  ref?: Ref<TextInput>;
}

export function SearchField({ label, className, ...input }: Props) {
  const palette = usePalette();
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
