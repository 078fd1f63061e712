import { router } from 'expo-router';
import { Callout } from '@/design-system';
import { useMe } from '@/store/sessionStore';

/** Shown to a venue until it has saved its details. A host with no address has at least a usual start by then. */
export function SetupInvitation() {
  const { accountType, place, usualStartTime } = useMe();
  if (accountType !== 'venue' || place || usualStartTime) return null;
  return (
    <Callout
      tone="accent"
      icon="home"
      title="Set up your venue"
      message="Give your address once. Then a show needs only a title and a flyer."
      action={{ label: 'Set up', onPress: () => router.push('/venue/setup') }}
    />
  );
}
