import { monthOf } from '@contract/calendars';
import type { ImportOutcome, ImportPreview } from '@contract/imports';
import { nightOf } from '@contract/nights';
import { countWords } from '@contract/showWords';
import { router } from 'expo-router';
import { describeFailure } from '@/api/failures';
import { useApplyImport, useImportProgress } from '@/api/importQueries';
import { askToConfirm, Button, FormFailure, goBack, ProgressBar, showToast, Text } from '@/design-system';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { confirmUndo } from './confirmUndo';
import { sayOutcome } from './importWords';
import { SET_ADDRESS, useNeedsAddress } from './PreviewQuestions';
import { choicesOf, expectedOutcome, isTicked, type Ticks } from './ticks';

function ApplyProgress({ id }: { id: string }) {
  return <ProgressBar label="Applying" fraction={useImportProgress(id).data?.fraction ?? 0} />;
}

const askToCancel = (count: number) =>
  askToConfirm({
    title: `Cancel ${countWords(count, 'show')}?`,
    message: 'Everyone who RSVP’d is told, and a cancellation cannot be undone.',
    confirmLabel: 'Apply and cancel',
    isDestructive: true,
  });

function wordsFor(expected: ImportOutcome) {
  const total = expected.created + expected.updated + expected.cancelled;
  if (total === 0) return { caption: 'No show will change' };
  return Object.values(expected).includes(total)
    ? { caption: 'Nothing is published until you apply', label: `Apply: ${sayOutcome(expected)}` }
    : { caption: sayOutcome(expected), label: `Apply ${countWords(total, 'change')}` };
}

export function ApplyFooter({ preview, ticks }: { preview: ImportPreview; ticks: Ticks }) {
  const { id, rows, missing, isLinked } = preview;
  const { mutate, isPending, error } = useApplyImport(id);
  const [choices, expected] = [choicesOf(preview, ticks), expectedOutcome(preview, ticks)];
  const { allowLeaving } = useLeaveGuard(!isPending && Object.values(choices).some((ids) => ids.length > 0));
  const needsAddress = useNeedsAddress(preview);

  function finish(outcome: ImportOutcome) {
    const [first] = rows.flatMap((row) => (isTicked(row, ticks) && row.startsAtLocal) || []).sort();
    allowLeaving();
    router.dismissTo({ pathname: '/calendar', params: first ? { month: monthOf(nightOf(first)) } : {} });
    const undo = { label: 'Undo', onPress: () => confirmUndo(id, outcome.created) };
    showToast(`Imported: ${sayOutcome(outcome) || 'no changes'}`, {
      action: outcome.created > 0 ? undo : undefined,
    });
  }

  async function apply() {
    if (expected.cancelled === 0 || (await askToCancel(expected.cancelled)))
      mutate(choices, { onSuccess: finish });
  }

  const unfit = rows.filter(({ needs }) => needs).length;
  const hasChoice = missing.length > 0 || rows.some(({ offer }) => offer);
  if (needsAddress && !hasChoice) return <Button {...SET_ADDRESS} icon="map-pin" />;
  if (rows.length === 0 && !hasChoice && !isLinked)
    return <Button label="Try another file" onPress={goBack} />;

  const { caption, label } = wordsFor(expected);
  const isStuck =
    (preview.dateQuestion !== null && !preview.dateOrder) || (unfit > 0 && unfit === rows.length);
  return (
    <>
      <FormFailure message={error ? describeFailure(error) : undefined} cause={error} onRetry={apply} />
      {isPending ? (
        <ApplyProgress id={id} />
      ) : (
        <Text variant="caption" tone={unfit > 0 ? 'warning' : 'muted'} className="text-center">
          {unfit > 0 ? `${countWords(unfit, 'row')} will be skipped unless corrected` : caption}
        </Text>
      )}
      <Button
        label={label ?? (isLinked || isStuck ? 'Apply' : 'Done')}
        isBusy={isPending}
        disabled={isStuck}
        onPress={apply}
      />
    </>
  );
}
