import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { FieldFrame, Icon, inputBox, joinClasses, PRESSED, Text } from '@/design-system';

interface Props {
  label: string;
  value: string | null | undefined;
  prompt: string;
  error?: string;
  hint?: string;
  trailing?: ReactNode;
  onPress: () => void;
}

/** Stands in a form as a field, and opens a search. */
export function PlaceField({ label, value, prompt, error, hint, trailing, onPress }: Props) {
  return (
    <FieldFrame label={label} error={error} hint={hint}>
      <View className={inputBox({ hasError: Boolean(error) })}>
        <Pressable
          role="button"
          aria-label={value ? `${label}: ${value}` : label}
          onPress={onPress}
          className={joinClasses('min-h-[52px] flex-1 flex-row items-center gap-2.5 py-2', PRESSED)}
        >
          <Icon name={value ? 'map-pin' : 'search'} size={18} tone={value ? 'accent' : 'muted'} />
          <Text variant="row" weight="regular" tone={value ? 'ink' : 'muted'} className="flex-1">
            {value || prompt}
          </Text>
        </Pressable>
        {trailing}
      </View>
    </FieldFrame>
  );
}
