import { router } from 'expo-router';
import { useEffect } from 'react';
import { useOnForeground } from '@/hooks/useOnForeground';
import { pushService } from '@/platform/pushService';
import { recheckPushPermission } from './permission';
import { useNoticeDelivery } from './useNoticeDelivery';
import { useReminders } from './useReminders';

/** Reminders and messages, for as long as someone is signed in. */
export function usePush(): void {
  useEffect(() => void recheckPushPermission(), []);
  useOnForeground(recheckPushPermission);
  useEffect(() => pushService.onTap((target) => router.navigate(target)), []);
  useReminders();
  useNoticeDelivery();
}
