import { isPoster, type Me } from '@contract/accounts';
import { roleIn } from '@contract/calendars';
import { phaseOf } from '@contract/nights';
import type { Show } from '@contract/shows';
import type { IconName } from '@/design-system';

export type ActionName =
  'edit' | 'move' | 'times' | 'duplicate' | 'soldOut' | 'accept' | 'cancel' | 'delete' | 'decline' | 'untag';

interface MenuItem {
  name: ActionName;
  label: string;
  icon: IconName;
  isDestructive?: boolean;
}

/** What the signed-in account can do with a show at this moment. */
export function menuFor(show: Show & { going?: boolean }, me: Me, now: number): MenuItem[] {
  const role = roleIn(show, me.id);
  const phase = phaseOf(show, now);
  const isOwner = role === 'owner';
  const isOn = show.status !== 'cancelled' && phase !== 'past';
  const canCorrect = isOn && (isOwner || role === 'host');
  // A single RSVP may be the owner's own. Where a list cannot tell, the server decides.
  const hasGuests = show.rsvpCount > (show.going === false ? 0 : 1);

  const items: (MenuItem | false)[] = [
    isOwner && show.status !== 'cancelled' && { name: 'edit', label: 'Edit', icon: 'edit-2' },
    isOwner && isOn && { name: 'move', label: 'Move', icon: 'calendar' },
    canCorrect && { name: 'times', label: 'Times', icon: 'clock' },
    isOwner && isPoster(me) && { name: 'duplicate', label: isOn ? 'Duplicate' : 'Post again', icon: 'copy' },
    canCorrect && {
      name: 'soldOut',
      label: show.soldOut ? 'Back on sale' : 'Mark sold out',
      icon: show.soldOut ? 'tag' : 'minus-circle',
    },
    role === 'asked' && isOn && { name: 'accept', label: 'Accept for my calendar', icon: 'check' },
    isOwner && isOn && { name: 'cancel', label: 'Cancel show', icon: 'x-circle', isDestructive: true },
    isOwner && !hasGuests && { name: 'delete', label: 'Delete', icon: 'trash-2', isDestructive: true },
    role === 'asked' && { name: 'decline', label: 'Decline', icon: 'x', isDestructive: true },
    role === 'host' && { name: 'decline', label: 'Take off my calendar', icon: 'x', isDestructive: true },
    role === 'tagged' && { name: 'untag', label: 'Remove my tag', icon: 'user-minus', isDestructive: true },
  ];
  return items.filter((item) => item !== false);
}
