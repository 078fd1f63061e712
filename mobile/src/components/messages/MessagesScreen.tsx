import type { Notice } from '@contract/notices';
import { MINUTE_MS } from '@contract/time';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { Pressable, View } from 'react-native';
import { useNotices } from '@/api/noticeQueries';
import { LoadedList } from '@/components/lists/LoadedList';
import { Badge, BlankState, Icon, joinClasses, Page, PRESSED, Text } from '@/design-system';
import { useNow } from '@/hooks/useNow';
import { targetOf } from '@/push/noticeTarget';
import { unreadIdsOf, useNoticeStore } from '@/store/noticeStore';
import { openFeed } from '@/utils/links';

const sayAge = (sent: number, now: number) =>
  now - sent < MINUTE_MS ? 'Just now' : `${formatDistanceStrict(sent, now)} ago`;

function NoticeRow({ notice, isNew }: { notice: Notice; isNew: boolean }) {
  const age = useNow((now) => sayAge(Date.parse(notice.createdAt), now));
  return (
    <Pressable
      role="button"
      onPress={() => router.push(targetOf(notice))}
      className={joinClasses('flex-row gap-3.5 py-3', PRESSED)}
    >
      <View className="h-11 w-11 items-center justify-center rounded-full bg-chip">
        <Icon
          name={notice.kind === 'request' ? 'inbox' : 'bell'}
          size={18}
          tone={isNew ? 'accent' : 'muted'}
        />
      </View>
      <View className="flex-1 gap-1">
        <Text variant="row">{notice.message}</Text>
        <Text variant="label" weight="regular" tone="muted">
          {notice.message.includes(notice.showTitle) ? age : `${notice.showTitle} · ${age}`}
        </Text>
      </View>
      {isNew && <Badge label="New" tone="onAccent" />}
    </Pressable>
  );
}

export function MessagesScreen() {
  const notices = useNotices();
  const { shownIds, lastReadId } = useNoticeStore();
  const [readBefore] = useState(lastReadId);
  const newIds = unreadIdsOf({ shownIds, lastReadId: readBefore });
  const newestId = notices.data?.[0]?.id;
  useEffect(() => {
    if (newestId) useNoticeStore.setState({ lastReadId: newestId });
  }, [newestId]);

  return (
    <Page title="Messages" hasBack scrolls={false}>
      <LoadedList
        source={notices}
        data={notices.data}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <NoticeRow notice={item} isNew={newIds.includes(item.id)} />}
        blank={
          <BlankState
            icon="bell"
            title="No messages yet"
            message="RSVP to a show or follow a band, and their news arrives here."
            action={{ label: 'Find shows', onPress: openFeed }}
          />
        }
      />
    </Page>
  );
}
