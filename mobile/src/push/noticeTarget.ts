import type { Notice } from '@contract/notices';
import type { PushTarget } from '@/platform/pushTypes';

export const targetOf = ({ kind, showId }: Notice): PushTarget =>
  kind === 'request' ? '/requests' : `/show/${showId}`;
