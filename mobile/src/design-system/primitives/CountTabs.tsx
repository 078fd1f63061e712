import { Pressable, ScrollView, View } from 'react-native';
import { joinClasses, PRESSED } from '../recipes';
import { usePageWidth } from './Page';
import { Text } from './Text';

// A narrower tab has its count above its label.
const ONE_LINE_TAB_WIDTH = 100;

interface Props<Value> {
  tabs: readonly { value: Value; label: string; count?: number | string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function CountTabs<Value>({ tabs, value, onChange }: Props<Value>) {
  const isCrowded = usePageWidth() / tabs.length < ONE_LINE_TAB_WIDTH;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="shrink-0 grow-0"
      contentContainerClassName="grow"
    >
      <View role="tablist" className="grow flex-row border-b border-line">
        {tabs.map(({ value: own, label, count }) => {
          const isSelected = own === value;
          return (
            <Pressable
              key={label}
              role="tab"
              aria-label={count === undefined ? label : `${label}, ${count}`}
              aria-selected={isSelected}
              onPress={() => onChange(own)}
              className={joinClasses(
                'min-h-12 grow items-center border-b-2 px-1',
                isCrowded ? 'flex-col-reverse pb-1.5' : 'flex-row justify-center gap-1',
                isSelected ? 'border-accent-ink' : 'border-transparent',
                PRESSED,
              )}
            >
              <Text weight="semibold" tone={isSelected ? 'ink' : 'muted'}>
                {label}
              </Text>
              {count !== undefined && (
                <Text variant="caption" weight="semibold" tone={isSelected ? 'accent' : 'muted'}>
                  {count}
                </Text>
              )}
            </Pressable>
          );
        })}
      </View>
    </ScrollView>
  );
}
