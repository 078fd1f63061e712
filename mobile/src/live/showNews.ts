import type { Show } from '@contract/shows';
import type { ShowChange } from './changes';
import { tellListeners } from './listeners';
import { useLiveStore } from './liveStore';

const BURST_GAP_MS = 80;
const LONGEST_BURST_MS = 1000;
const ECHO_WAIT_MS = 5000;
const SHOWS_REMEMBERED = 200;

let burst: ShowChange[] = [];
let burstEndsBy = 0;
let burstTimer: ReturnType<typeof setTimeout> | undefined;
const lastHeard = new Map<string, ShowChange>();
const echoTimers = new Set<ReturnType<typeof setTimeout>>();

function passOnBurst() {
  clearTimeout(burstTimer);
  const changes = burst;
  burst = [];
  tellListeners(({ onShows }) => onShows?.(changes));
}

/** Takes a change from the stream. A burst, such as an import, reaches the screens as one. */
export function hearChange(change: ShowChange): void {
  lastHeard.delete(change.id);
  const [oldestId = ''] = lastHeard.set(change.id, change).keys();
  if (lastHeard.size > SHOWS_REMEMBERED) lastHeard.delete(oldestId);

  if (burst.push(change) === 1) burstEndsBy = Date.now() + LONGEST_BURST_MS;
  clearTimeout(burstTimer);
  burstTimer = setTimeout(passOnBurst, Math.max(0, Math.min(BURST_GAP_MS, burstEndsBy - Date.now())));
}

/** A slow answer can arrive after the stream has told of later changes. If no echo follows it, that happened. */
function giveStreamLastWord(heard: ShowChange) {
  const timer = setTimeout(() => {
    echoTimers.delete(timer);
    const isStillLatest = lastHeard.get(heard.id) === heard && useLiveStore.getState().status === 'live';
    if (isStillLatest) hearChange({ id: heard.id, show: heard.show, isNew: false });
  }, ECHO_WAIT_MS);
  echoTimers.add(timer);
}

/** Takes the server's answer to one of the app's own writes to every screen at once. */
export function reportShow(answer: Show | { id: string; isDeleted: true }): void {
  const show = 'isDeleted' in answer ? null : answer;
  burst.push({ id: answer.id, show, isNew: show?.version === 1 && show.rsvpCount === 0 });
  passOnBurst();
  const heard = lastHeard.get(answer.id);
  if (heard && show && (heard.show?.version ?? Infinity) >= show.version) giveStreamLastWord(heard);
}

export function forgetShowNews(): void {
  for (const timer of [burstTimer, ...echoTimers]) clearTimeout(timer);
  echoTimers.clear();
  lastHeard.clear();
  burst = [];
}
