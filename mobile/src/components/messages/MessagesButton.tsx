import { router } from 'expo-router';
import { useNotices } from '@/api/noticeQueries';
import { RoundButton } from '@/design-system';
import { useNoticeStore } from '@/store/noticeStore';

export function MessagesButton() {
  const newestId = useNotices().data?.[0]?.id;
  const hasNew = useNoticeStore(({ lastReadId }) => Number(newestId) > Number(lastReadId));
  return (
    <RoundButton
      icon="bell"
      label={hasNew ? 'Messages, some new' : 'Messages'}
      hasDot={hasNew}
      onPress={() => router.push('/messages')}
    />
  );
}
