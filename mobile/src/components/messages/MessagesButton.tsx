import { router } from 'expo-router';
import { useNotices } from '@/api/noticeQueries';
import { RoundButton } from '@/design-system';
import { unreadIdsOf, useNoticeStore } from '@/store/noticeStore';

export function MessagesButton() {
  const unreadIds = unreadIdsOf(useNoticeStore());
  const hasNew = useNotices().data?.some(({ id }) => unreadIds.includes(id));
  return (
    <RoundButton
      icon="bell"
      label={hasNew ? 'Messages, some new' : 'Messages'}
      hasDot={hasNew}
      onPress={() => router.push('/messages')}
    />
  );
}
