import { Callout } from '@/design-system';
import { type NoPosition, openLocationSettings } from '@/platform/location';

const CAUSES: Record<NoPosition, string> = {
  denied: 'Location is off for Local Gigs.',
  blocked: `Location is off for Local Gigs in your ${openLocationSettings ? 'phone' : 'browser'}’s settings.`,
  unavailable: 'Your position could not be found.',
};

export function LocationProblem({ problem, instead }: { problem: NoPosition; instead: string }) {
  const action =
    problem === 'blocked' && openLocationSettings
      ? { label: 'Open settings', onPress: openLocationSettings }
      : undefined;
  return <Callout icon="navigation" message={`${CAUSES[problem]} ${instead}`} action={action} />;
}
