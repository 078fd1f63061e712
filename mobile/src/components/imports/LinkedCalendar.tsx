import type { CalendarLink, Waiting } from '@contract/imports';
import { countWords } from '@contract/showWords';
import { router } from 'expo-router';
import { View } from 'react-native';
import { changeLink, checkLink, previewLink, publishWaiting, unlinkCalendar } from '@/api/importCalls';
import { useCalendarLink, useLinkCall, usePreviewCall } from '@/api/importQueries';
import {
  askToConfirm,
  Button,
  Callout,
  ListRow,
  Section,
  showFailure,
  showToast,
  Spinner,
  SwitchRow,
} from '@/design-system';
import { sayMoment } from './importWords';
import { openPreview } from './sourceSheets';

const sayDoubts = ({ missing, unfit }: Waiting) =>
  [
    missing > 0 && `${countWords(missing, 'show')} no longer announced`,
    unfit > 0 && `${countWords(unfit, 'row')} without a date or a place`,
  ]
    .filter(Boolean)
    .join(', ');

function useReview() {
  const { mutate, isPending } = usePreviewCall(previewLink);
  return {
    isPending,
    start: () => isPending || mutate(undefined, { onSuccess: openPreview, onError: showFailure }),
  };
}

function WhatWaits({ link: { isActive, waiting } }: { link: CalendarLink }) {
  const publishing = useLinkCall(publishWaiting);
  const review = { label: 'Review', onPress: useReview().start };
  const [fresh, doubts] = [countWords(waiting.fresh, 'new show'), sayDoubts(waiting)];
  return (
    <>
      {!isActive && (
        <Callout
          tone="warning"
          message="Checks begin once you have applied the first preview."
          action={review}
        />
      )}
      {waiting.fresh > 0 && (
        <Callout
          tone="accent"
          icon="plus-circle"
          message={`${fresh} in your linked calendar`}
          action={{
            label: 'Publish',
            onPress: () => publishing.mutateAsync().then(() => showToast(`${fresh} published`), showFailure),
          }}
        />
      )}
      {Boolean(doubts) && <Callout tone="warning" message={doubts} action={review} />}
    </>
  );
}

/** For the Calendar tab, where the owner is most days. It draws nothing while nothing waits. */
export function LinkedCalendarNews() {
  const link = useCalendarLink().data?.link;
  if (link?.failure) {
    return (
      <Callout
        tone="warning"
        message="Your linked calendar could not be checked."
        action={{ label: 'See why', onPress: () => router.push('/bring') }}
      />
    );
  }
  return link && Object.values(link.waiting).some(Boolean) ? (
    <View className="gap-2">
      <WhatWaits link={link} />
    </View>
  ) : null;
}

export function LinkedCalendar({ link }: { link: CalendarLink }) {
  const [checking, changing, unlinking] = [
    useLinkCall(checkLink),
    useLinkCall(changeLink),
    useLinkCall(unlinkCalendar),
  ];
  const review = useReview();

  const check = () =>
    checking.mutate(undefined, {
      onSuccess: (answer) => answer.link?.failure ?? showToast('Calendar checked'),
      onError: showFailure,
    });

  async function unlink() {
    const question = { title: 'Unlink this calendar?', message: 'Its shows stay, but no longer follow it.' };
    if (await askToConfirm({ ...question, confirmLabel: 'Unlink calendar', isDestructive: true })) {
      unlinking.mutate(undefined, { onError: showFailure });
    }
  }

  return (
    <Section title="Linked calendar">
      <ListRow
        title={link.host}
        detail={`Last checked ${sayMoment(link.checkedAt)}`}
        trailing={
          <Button
            label="Check now"
            variant="secondary"
            size="compact"
            isBusy={checking.isPending}
            onPress={check}
          />
        }
      />
      {link.failure !== null && (
        <Callout tone="danger" title="The last check failed" message={link.failure} />
      )}
      <WhatWaits link={link} />
      <View>
        <SwitchRow
          icon="zap"
          title="Publish new shows automatically"
          detail="Changes to listed shows are followed either way."
          value={changing.isPending ? changing.variables.publishesNew : link.publishesNew}
          onChange={(publishesNew) => changing.mutate({ publishesNew }, { onError: showFailure })}
        />
        <ListRow
          icon="list"
          title="See every entry"
          trailing={review.isPending ? <Spinner /> : undefined}
          onPress={review.start}
        />
        <ListRow icon="x-circle" tone="danger" title="Unlink" trailing={null} onPress={unlink} />
      </View>
    </Section>
  );
}
