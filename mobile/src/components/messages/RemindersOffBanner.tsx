import { Callout } from '@/design-system';
import { turnOnNotifications, usePushPermission } from '@/push/permission';

export function RemindersOffBanner() {
  const isOff = usePushPermission(({ isAllowed }) => isAllowed === false);
  if (!isOff) return null;
  return (
    <Callout
      tone="warning"
      icon="bell-off"
      message="Reminders are off"
      action={{ label: 'Turn on', onPress: turnOnNotifications }}
    />
  );
}
