import type { Media } from '@contract/media';
import type { Show } from '@contract/shows';
import { FlyerImage, joinClasses } from '@/design-system';

export interface FlyerOwner extends Pick<Show, 'status'> {
  flyer: Pick<Media, 'url' | 'cardUrl' | 'placeholder'>;
}

/** A show's flyer at card size, faded once the show is off. Its classes give the size. */
export function SmallFlyer({ show: { flyer, status }, className }: { show: FlyerOwner; className: string }) {
  return (
    <FlyerImage
      url={flyer.cardUrl ?? flyer.url}
      thumbhash={flyer.placeholder}
      className={joinClasses('rounded-media', status !== 'active' && 'opacity-40', className)}
    />
  );
}
