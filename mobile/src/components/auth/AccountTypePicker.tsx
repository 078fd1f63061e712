import { ACCOUNT_TYPES, type AccountType } from '@contract/accounts';
import { Pressable, View } from 'react-native';
import { ACCENT_FILL, FieldFrame, Icon, type IconName, joinClasses, PRESSED, Text } from '@/design-system';

const DESCRIPTIONS: Record<AccountType, { name: string; detail: string; icon: IconName }> = {
  fan: { name: 'Fan', detail: 'Find shows, RSVP and follow bands', icon: 'headphones' },
  band: { name: 'Band', detail: 'Post flyers and reach your followers', icon: 'mic' },
  venue: { name: 'Venue', detail: 'Keep a calendar of the shows you host', icon: 'calendar' },
};

interface Props {
  value: AccountType | undefined;
  onChange: (type: AccountType) => void;
  error?: string;
  hint?: string;
}

export function AccountTypePicker({ value, onChange, error, hint }: Props) {
  return (
    <FieldFrame label="Account type" error={error} hint={hint}>
      <View role="radiogroup" aria-label="Account type" className="gap-2">
        {ACCOUNT_TYPES.map((type) => {
          const { name, detail, icon } = DESCRIPTIONS[type];
          const isChosen = type === value;
          return (
            <Pressable
              key={type}
              role="radio"
              aria-label={name}
              accessibilityHint={detail}
              aria-checked={isChosen}
              onPress={() => onChange(type)}
              className={joinClasses(
                'flex-row items-center gap-3.5 rounded-control border bg-raised p-3',
                isChosen ? 'border-accent-ink' : 'border-line',
                PRESSED,
              )}
            >
              <View
                className={joinClasses(
                  'h-11 w-11 items-center justify-center rounded-full',
                  isChosen ? ACCENT_FILL : 'bg-chip',
                )}
              >
                <Icon name={icon} tone={isChosen ? 'onAccent' : 'secondary'} />
              </View>
              <View className="flex-1 gap-0.5">
                <Text variant="row" weight="semibold">
                  {name}
                </Text>
                <Text variant="label" weight="regular">
                  {detail}
                </Text>
              </View>
              <Icon name={isChosen ? 'check-circle' : 'circle'} tone={isChosen ? 'accent' : 'muted'} />
            </Pressable>
          );
        })}
      </View>
    </FieldFrame>
  );
}
