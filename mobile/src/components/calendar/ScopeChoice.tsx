import type { SeriesAction, SeriesScope } from '@contract/series';
import type { Show } from '@contract/shows';
import { Pressable, View } from 'react-native';
import { useSeriesReach } from '@/api/calendarQueries';
import { describeFailure } from '@/api/failures';
import { FormFailure, Icon, joinClasses, PRESSED, Text } from '@/design-system';
import { sayDay } from '@/utils/readerWords';
import { describeReach } from './scopeWords';

interface OptionProps {
  label: string;
  detail: string;
  isChosen: boolean;
  onPress: () => void;
}

function ScopeOption({ label, detail, isChosen, onPress }: OptionProps) {
  return (
    <Pressable
      role="radio"
      aria-label={`${label}: ${detail}`}
      aria-checked={isChosen}
      onPress={onPress}
      className={joinClasses(
        'flex-row items-center gap-3.5 rounded-control border px-4 py-3',
        isChosen ? 'border-accent-ink bg-chip' : 'border-line',
        PRESSED,
      )}
    >
      <Icon name={isChosen ? 'check-circle' : 'circle'} tone={isChosen ? 'accent' : 'muted'} />
      <View className="flex-1 gap-0.5">
        <Text variant="row">{label}</Text>
        <Text variant="label" weight="regular">
          {detail}
        </Text>
      </View>
    </Pressable>
  );
}

interface Props {
  show: Show;
  action: SeriesAction;
  scope: SeriesScope;
  onChange: (scope: SeriesScope) => void;
}

export function ScopeChoice({ show, action, scope, onChange }: Props) {
  const reach = useSeriesReach(show.id, action);
  return (
    <>
      <View role="radiogroup" aria-label="Dates" className="gap-2">
        <ScopeOption
          label="This date"
          detail={sayDay(show.night, { isLong: true })}
          isChosen={scope === 'one'}
          onPress={() => onChange('one')}
        />
        <ScopeOption
          label="This and later dates"
          detail={reach.data ? describeReach(action, reach.data) : reach.error ? 'Not counted' : 'Counting…'}
          isChosen={scope === 'following'}
          onPress={() => onChange('following')}
        />
      </View>
      {reach.error && (
        <FormFailure message={describeFailure(reach.error)} cause={reach.error} onRetry={reach.refetch} />
      )}
    </>
  );
}
