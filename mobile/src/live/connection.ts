import type { Area } from '@contract/geo';
import { HEARTBEAT_MS } from '@contract/live';
import { withQuery } from '@/api/exchange';
import { serverUrl } from '@/api/serverAddress';
import { endSession } from '@/store/sessionStore';
import { tellListeners } from './listeners';
import { useLiveStore } from './liveStore';
import { type LiveEvent, openStream } from './openStream';
import { hearChange } from './showNews';

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 20_000;
const SILENCE_MS = 2.5 * HEARTBEAT_MS;
const RENEWAL_LENGTH = 256 * 1024;

export interface StreamScope {
  area: Area;
  watch: string[];
}

const covers = (open: StreamScope, wanted: StreamScope) =>
  open.area.lat === wanted.area.lat &&
  open.area.lng === wanted.area.lng &&
  open.area.km === wanted.area.km &&
  wanted.watch.every((id) => open.watch.includes(id));

/** One session's place in the server's log of changes, carried from each request for the stream to the next. */
export class LiveConnection {
  private scope: StreamScope | undefined;
  private position: number | undefined;
  private closeStream: (() => void) | undefined;
  /** Waits for the next attempt while there is no stream, and for silence while there is one. */
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failures = 0;

  constructor(private readonly token: string) {}

  follow(scope: StreamScope): void {
    if (this.scope && covers(this.scope, scope)) return;
    this.scope = scope;
    this.open();
  }

  pause(): void {
    this.scope = undefined;
    this.failures = 0;
    this.close();
    useLiveStore.setState({ status: 'idle' });
  }

  /** Cuts short the wait for the next attempt. */
  hurry(): void {
    if (!this.closeStream) this.open();
  }

  private close() {
    clearTimeout(this.timer);
    this.closeStream?.();
    this.closeStream = undefined;
  }

  private after(ms: number, step: () => void) {
    clearTimeout(this.timer);
    this.timer = setTimeout(step, ms);
  }

  private open() {
    this.close();
    if (!this.scope) return;
    const { area, watch } = this.scope;
    const url = serverUrl(
      withQuery('/shows/stream', { ...area, watch: watch.join() || undefined, greet: true }),
    );
    const headers: Record<string, string> = { Authorization: `Bearer ${this.token}` };
    if (this.position !== undefined) headers['Last-Event-ID'] = String(this.position);

    let received = 0;
    let heartbeats = 0;
    this.after(HEARTBEAT_MS, () => this.retry());
    this.closeStream = openStream(url, headers, {
      onEnd: (status) => (status === 401 ? void endSession('expired') : this.retry()),
      onEvent: (event, length) => {
        received += length;
        if (received > RENEWAL_LENGTH) this.after(0, () => this.open());
        else this.after(SILENCE_MS, () => this.retry());
        // The first heartbeat comes at once. Only the second shows that the connection holds.
        if (event.name === 'heartbeat' && ++heartbeats > 1) this.failures = 0;
        this.take(event);
      },
    });
  }

  private retry() {
    this.close();
    const longestMs = Math.min(FIRST_RETRY_MS * 2 ** this.failures++, LONGEST_RETRY_MS);
    // The jitter keeps a town's phones from returning to a restarted server in the same instant.
    this.after((longestMs * (1 + Math.random())) / 2, () => this.open());
    useLiveStore.setState({ status: 'reconnecting' });
  }

  private take({ id, name, data }: LiveEvent) {
    const known = this.position;
    const isRepeat = known !== undefined && id <= known && name !== 'reset';
    if (!isRepeat) this.position = id;
    if (known === undefined || name === 'reset') {
      useLiveStore.setState({ unbrokenSince: id });
      tellListeners(({ onMissed }) => onMissed?.(name === 'reset' ? 'reset' : 'start'));
    }
    if (name === 'heartbeat') useLiveStore.setState({ status: 'live' });
    if (isRepeat) return;

    if (name === 'notice') tellListeners(({ onNotice }) => onNotice?.(data));
    if (name === 'show.removed') hearChange({ id: data.id, show: null, isNew: false, eventId: id });
    if (name === 'show.created' || name === 'show.updated')
      hearChange({ id: data.id, show: data, isNew: name === 'show.created', eventId: id });
  }
}
