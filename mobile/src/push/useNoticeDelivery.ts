import { type Notice, NOTICES_LISTED } from '@contract/notices';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { refreshNotices, useMarkSeen, useNotices } from '@/api/noticeQueries';
import { showFailure, showToast } from '@/design-system';
import { pushService } from '@/platform/pushService';
import type { PushTarget, PushWords } from '@/platform/pushTypes';
import { useNoticeStore } from '@/store/noticeStore';
import { targetOf } from './noticeTarget';
import { useFreshData } from './useFreshData';

const MOST_BANNERS_AT_ONCE = 5;

function showInApp({ title, body }: PushWords, target: PushTarget) {
  const action = { label: 'View', onPress: () => router.navigate(target) };
  showToast(body.includes(title) ? body : `${title}\n${body}`, { tone: 'info', icon: 'bell', action });
}

async function announce(notices: Notice[]) {
  const { isAllowed } = await pushService.readPermission();
  const [show, room] = isAllowed ? [pushService.present, MOST_BANNERS_AT_ONCE] : [showInApp, 1];
  if (notices.length > room)
    return show({ title: `${notices.length} new messages`, body: 'See what has changed' }, '/messages');
  for (const notice of notices)
    await show({ title: notice.showTitle, body: notice.message }, targetOf(notice));
}

/** Shows each notice once, whether it arrives now or came while the app was closed. */
export function useNoticeDelivery(): void {
  const { mutate: markSeen } = useMarkSeen();
  useEffect(() => pushService.onUpdate(refreshNotices), []);

  useFreshData(useNotices(), (notices) => {
    const unseen = notices.filter(({ seen }) => !seen);
    if (unseen.length === 0) return;
    const { shownIds } = useNoticeStore.getState();
    const fresh = unseen.filter(({ id }) => !shownIds.includes(id)).reverse();
    useNoticeStore.setState({ shownIds: [...shownIds, ...fresh.map(({ id }) => id)].slice(-NOTICES_LISTED) });
    announce(fresh).catch(showFailure);
    markSeen(unseen.map(({ id }) => id));
  });
}
