import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { watchConnection } from '@/platform/watchConnection';

onlineManager.setEventListener(watchConnection);

const subscribe = (onChange: () => void) => onlineManager.subscribe(onChange);

export const isOnline = (): boolean => onlineManager.isOnline();
export const useIsOnline = (): boolean => useSyncExternalStore(subscribe, isOnline);
