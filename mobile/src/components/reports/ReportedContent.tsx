import type { QueuedReport } from '@contract/reports';
import type { Show } from '@contract/shows';
import { Pressable, View } from 'react-native';
import { ShowBadges } from '@/components/feed/ShowBadges';
import { PersonRow } from '@/components/profile/PersonRow';
import { FlyerImage, joinClasses, PRESSED, Text } from '@/design-system';
import { openShow } from '@/utils/openShow';
import { sayWhen } from '@/utils/readerWords';

/** The flyer may be the fault, so it is neither cropped nor faded as on a card. */
function ReportedShow({ show }: { show: Show }) {
  const { cardUrl, url, placeholder } = show.flyer;
  const facts = [sayWhen(show), show.venueName, show.address, show.ticketUrl];
  return (
    <Pressable
      role="button"
      onPress={() => openShow(show.id)}
      className={joinClasses('flex-row gap-3 pt-2', PRESSED)}
    >
      <FlyerImage
        url={cardUrl ?? url}
        thumbhash={placeholder}
        fit="contain"
        className="h-40 w-32 rounded-media"
      />
      <View className="flex-1 gap-1">
        <ShowBadges show={show} />
        <Text variant="cardTitle">{show.title}</Text>
        <Text variant="label" weight="regular" numberOfLines={8}>
          {facts.filter(Boolean).join('\n')}
        </Text>
      </View>
    </Pressable>
  );
}

export function ReportedContent({ report: { targetType, show, account } }: { report: QueuedReport }) {
  if (!show && !account)
    return <Text variant="row">This {targetType === 'show' ? 'show' : 'account'} has been deleted</Text>;
  const words = show ? show.description : account?.bio;
  return (
    <View className="gap-2">
      {show && <ReportedShow show={show} />}
      {account && <PersonRow person={account} detail={show ? 'Posted this show' : undefined} />}
      {Boolean(words) && <Text>{words}</Text>}
    </View>
  );
}
