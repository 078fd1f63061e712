import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { onSignOut } from './sessionStore';

interface NoticeState {
  /** Shown on this phone, whether or not the server has heard so. */
  shownIds: string[];
  /** The newest notice when Messages was last open. */
  lastReadId: string | null;
}

const NOTHING_SHOWN: NoticeState = { shownIds: [], lastReadId: null };

export const useNoticeStore = create<NoticeState>()(
  persist(() => NOTHING_SHOWN, { name: 'notices', storage: createJSONStorage(() => AsyncStorage) }),
);

onSignOut(() => useNoticeStore.setState(NOTHING_SHOWN));

/** A notice that came to another phone, or in an earlier session, is no news here. */
export const unreadIdsOf = ({ shownIds, lastReadId }: NoticeState): string[] =>
  shownIds.filter((id) => Number(id) > Number(lastReadId));
