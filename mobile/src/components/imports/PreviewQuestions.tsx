import type { ImportPreview, PreviewChanges } from '@contract/imports';
import { DEFAULT_START } from '@contract/nights';
import { dateOrderSchema } from '@contract/sheets';
import { countWords } from '@contract/showWords';
import { router } from 'expo-router';
import { View } from 'react-native';
import { useChangePreview } from '@/api/importQueries';
import { Callout, ChoiceGroup, showFailure } from '@/design-system';
import { useMe } from '@/store/sessionStore';
import { sayClock, sayDay } from '@/utils/readerWords';
import { isTicked, type Ticks } from './ticks';

interface Props {
  preview: ImportPreview;
  ticks: Ticks;
  onOpenColumns: () => void;
}

/** The rows wait for the venue's own address. */
export function useNeedsAddress({ rows }: ImportPreview): boolean {
  const me = useMe();
  return me.accountType === 'venue' && !me.place && rows.some(({ needs }) => needs === 'place');
}

export const SET_ADDRESS = { label: 'Set your address', onPress: () => router.push('/venue/setup') };

/** What one answer settles for many rows at once. */
export function PreviewQuestions({ preview, ticks, onOpenColumns }: Props) {
  const { rows, dateQuestion, dateOrder, startTime } = preview;
  const usualStart = useMe().usualStartTime ?? DEFAULT_START;
  const needsAddress = useNeedsAddress(preview);
  const { mutate, isPending, variables } = useChangePreview(preview.id);
  const change = (changes: PreviewChanges) => mutate(changes, { onError: showFailure });
  const untimed = rows.filter(
    (row) => row.timeTba && (row.action === 'unchanged' || isTicked(row, ticks)),
  ).length;
  const unused = preview.columns.filter(
    ({ field, samples }) => field === 'ignore' && samples.length > 0,
  ).length;

  return (
    <View className="gap-2">
      {dateQuestion && (
        <ChoiceGroup
          label={`Which date is ${dateQuestion.example}?`}
          hint="The whole column is read the same way."
          className="py-2"
          options={dateOrderSchema.options.map((value) => ({ value, label: sayDay(dateQuestion[value]) }))}
          value={(isPending ? variables.dateOrder : undefined) ?? dateOrder ?? undefined}
          onChange={(order) => change({ dateOrder: order })}
        />
      )}
      {needsAddress && (
        <Callout
          tone="warning"
          icon="map-pin"
          title="Where is your venue?"
          message="Set your address once for all these rows."
          action={rows.some(({ offer }) => offer) ? SET_ADDRESS : undefined}
        />
      )}
      {startTime ? (
        <Callout
          tone="secondary"
          icon="clock"
          message={`Shows with no time start at ${sayClock(startTime)}.`}
          action={{ label: 'Keep TBA', onPress: () => change({ startTime: null }) }}
        />
      ) : (
        untimed > 0 && (
          <Callout
            icon="clock"
            message={`${countWords(untimed, 'show')} will read Time TBA.`}
            action={{
              label: `Use ${sayClock(usualStart)}`,
              onPress: () => change({ startTime: usualStart }),
            }}
          />
        )
      )}
      {unused > 0 && (
        <Callout
          tone="muted"
          icon="columns"
          message={`${countWords(unused, 'column')} not used.`}
          action={{ label: 'Match', onPress: onOpenColumns }}
        />
      )}
    </View>
  );
}
