import type { SeriesAction, SeriesScope } from '@contract/series';
import type { Show } from '@contract/shows';
import { countWords } from '@contract/showWords';
import { useState } from 'react';
import { Keyboard, Pressable, View } from 'react-native';
import { useSeriesReach } from '@/api/calendarQueries';
import { describeFailure } from '@/api/failures';
import { askToConfirm, Button, FormFailure, Icon, joinClasses, PRESSED, Sheet, Text } from '@/design-system';
import { sayDay } from '@/utils/readerWords';
import { ACTION_WORDS, describeReach } from './scopeWords';

type DateOfSeries = Pick<Show, 'id' | 'title' | 'night' | 'seriesId' | 'venueAccepted'>;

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

interface Question {
  show: DateOfSeries;
  action: SeriesAction;
  onAnswer: (scope: SeriesScope | null) => void;
}

function ScopeSheet({ show, action, onAnswer }: Question) {
  const answersRequest = (action === 'accept' || action === 'decline') && !show.venueAccepted;
  const [scope, setScope] = useState<SeriesScope>(answersRequest ? 'following' : 'one');
  const reach = useSeriesReach(show.id, action);
  const { verb, warning } = ACTION_WORDS[action];
  const dates = scope === 'one' ? 1 : reach.data?.dates;

  return (
    <Sheet
      isOpen
      title={`${verb} which dates?`}
      subtitle={show.title}
      onClose={() => onAnswer(null)}
      footer={
        <Button
          label={dates === undefined ? verb : `${verb} ${countWords(dates, 'date')}`}
          variant={warning ? 'danger' : 'primary'}
          disabled={dates === undefined}
          onPress={() => onAnswer(scope)}
        />
      }
    >
      <View role="radiogroup" aria-label="Dates" className="gap-2">
        <ScopeOption
          label="This date"
          detail={sayDay(show.night, { isLong: true })}
          isChosen={scope === 'one'}
          onPress={() => setScope('one')}
        />
        <ScopeOption
          label="This and later dates"
          detail={reach.data ? describeReach(action, reach.data) : reach.error ? 'Not counted' : 'Counting…'}
          isChosen={scope === 'following'}
          onPress={() => setScope('following')}
        />
      </View>
      {reach.error && (
        <FormFailure message={describeFailure(reach.error)} cause={reach.error} onRetry={reach.refetch} />
      )}
      {warning && <Text>{warning.message}</Text>}
    </Sheet>
  );
}

/**
 * `askScope` answers which dates an action is for, or null if the user backs out. A show outside a series needs
 * no choice, only a confirmation where the action cannot be undone. Render `scopeSheet` anywhere.
 */
export function useScopeQuestion() {
  const [question, setQuestion] = useState<Question>();

  async function askScope(show: DateOfSeries, action: SeriesAction): Promise<SeriesScope | null> {
    const { warning } = ACTION_WORDS[action];
    if (!show.seriesId) {
      const isSure = !warning || (await askToConfirm({ ...warning, isDestructive: true }));
      return isSure ? 'one' : null;
    }
    Keyboard.dismiss();
    const scope = await new Promise<SeriesScope | null>((onAnswer) =>
      setQuestion({ show, action, onAnswer }),
    );
    setQuestion(undefined);
    return scope;
  }

  return { askScope, scopeSheet: question ? <ScopeSheet {...question} /> : null };
}
