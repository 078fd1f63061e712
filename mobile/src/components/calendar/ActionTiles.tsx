import type { Show } from '@contract/shows';
import { Pressable, View } from 'react-native';
import { Button, Icon, joinClasses, PRESSED, Text } from '@/design-system';
import { useNow } from '@/hooks/useNow';
import { useMe } from '@/store/sessionStore';
import { type ActionName, menuFor } from './actionMenu';

const ROW = 'flex-row flex-wrap gap-2';

export function ActionTiles({
  show,
  onPick,
}: {
  show: Show;
  onPick: (show: Show, name: ActionName) => void;
}) {
  const menu = menuFor(show, useMe(), useNow());
  const everyday = menu.filter(({ isDestructive }) => !isDestructive);
  const destructive = menu.filter(({ isDestructive }) => isDestructive);
  return (
    <>
      {everyday.length > 0 && (
        <View className={ROW}>
          {everyday.map(({ name, label, icon }) => (
            <Pressable
              key={name}
              role="button"
              aria-label={label}
              onPress={() => onPick(show, name)}
              className={joinClasses(
                'min-w-[30%] grow items-center justify-center gap-1.5 rounded-control bg-chip px-2 py-3.5',
                PRESSED,
              )}
            >
              <Icon name={icon} tone="accent" />
              <Text variant="label" weight="semibold" tone="ink" className="text-center">
                {label}
              </Text>
            </Pressable>
          ))}
        </View>
      )}
      {destructive.length > 0 && (
        <View className={ROW}>
          {destructive.map(({ name, label, icon }) => (
            <Button
              key={name}
              {...{ label, icon }}
              variant="danger"
              size="compact"
              className="grow"
              onPress={() => onPick(show, name)}
            />
          ))}
        </View>
      )}
    </>
  );
}
