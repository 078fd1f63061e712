import { setTimeout as sleep } from 'node:timers/promises';
import { HEARTBEAT_MS } from '@contract/live';
import { viewerLoader } from '../accounts/viewerLoader';
import type { Context } from '../context';
import { batchesOf } from '../db/batches';
import { changesBetween, latestChangeId } from './changeLog';
import type { LoggedChange } from './changeLog';
import { framesOwed, inboxOf, topicsOf } from './deliveries';
import type { Audience, Topic } from './deliveries';
import { CHANGES_PER_READ, replay, resetStream } from './replay';
import { frame, isOpen, sendFrames } from './stream';
import type { Stream } from './stream';

const STREAMS_PER_TURN = 250;
// RSVPs that arrive during this pause go out as one count for each show.
const RSVP_PAUSE_MS = 250;

/** Follows the change log, whichever process wrote it, and feeds this process's open streams. */
export class Hub implements Audience {
  private readonly streams = new Set<Stream>();
  private readonly byTopic = new Map<Topic, Set<Stream>>();
  private readonly stopWatching: () => void;
  private readonly heartbeats: NodeJS.Timeout;
  private pumping: Promise<void> | undefined;
  private isAwoken = false;
  private isHeartbeatDue = false;
  private isClosed = false;

  constructor(
    private readonly context: Context,
    /** Changes up to this id have been taken up for sending. */
    private position: number,
  ) {
    this.stopWatching = context.store.watchWrites(() => this.wake());
    this.heartbeats = setInterval(() => {
      this.isHeartbeatDue = true;
      this.wake();
    }, HEARTBEAT_MS);
  }

  streamsOn(topic: Topic): Iterable<Stream> {
    return this.byTopic.get(topic) ?? [];
  }

  /** Replays what the stream has missed, then keeps it fed until it closes. */
  async add(stream: Stream, latestId: number): Promise<void> {
    // An id from the future was given before the database was rolled back, as from a disk snapshot.
    if (stream.position > latestId) resetStream(stream, latestId);
    while (isOpen(stream) && stream.position < Math.max(latestId, this.position)) {
      await replay(this.context, stream, Math.max(latestId, this.position));
    }
    if (this.isClosed) stream.response.end();
    if (!isOpen(stream)) return;

    if (stream.wantsGreeting) sendFrames(stream, [frame(stream.position, 'heartbeat', {})]);
    this.streams.add(stream);
    for (const topic of topicsOf(stream))
      this.byTopic.set(topic, (this.byTopic.get(topic) ?? new Set()).add(stream));
    stream.response.on('close', () => this.remove(stream));
    // The session may have ended since the request came in. From here on, the change log tells of that.
    await this.checkSession(stream);
  }

  async close(): Promise<void> {
    this.isClosed = true;
    this.stopWatching();
    clearInterval(this.heartbeats);
    await this.pumping;
    for (const { response } of this.streams) {
      // A reader that has stopped reading would hold the shutdown up.
      if (response.writableLength > 0) response.destroy();
      else response.end();
    }
  }

  private remove(stream: Stream) {
    this.streams.delete(stream);
    for (const topic of topicsOf(stream)) {
      const others = this.byTopic.get(topic);
      others?.delete(stream);
      if (others?.size === 0) this.byTopic.delete(topic);
    }
  }

  private wake() {
    this.isAwoken = true;
    this.pumping ??= this.pump();
  }

  private async pump() {
    let pauseMs = 0;
    while (this.isAwoken && !this.isClosed) {
      await sleep(pauseMs);
      this.isAwoken = false;
      try {
        const changes = await this.sendNextChanges();
        const isCaughtUp = changes.length < CHANGES_PER_READ;
        this.isAwoken ||= !isCaughtUp;
        pauseMs = isCaughtUp && changes.some(({ kind }) => kind === 'rsvp') ? RSVP_PAUSE_MS : 0;
        this.isAwoken ||= pauseMs > 0;
        if (this.isHeartbeatDue) await this.sendHeartbeats();
      } catch (err) {
        // Each client comes back with the last id that it has, so ending the streams loses nothing.
        if (this.streams.size > 0) this.context.log.error({ err }, 'The change log could not be read');
        for (const stream of this.streams) stream.response.end();
      }
    }
    this.pumping = undefined;
  }

  private async sendNextChanges(): Promise<LoggedChange[]> {
    const latestId = await latestChangeId(this.context.db);
    if (this.streams.size === 0) this.position = latestId;
    if (latestId <= this.position) return [];

    const firstId = this.position + 1;
    this.position = Math.min(latestId, this.position + CHANGES_PER_READ);
    const changes = await changesBetween(this.context.db, firstId, this.position);
    for (const change of changes) {
      if (change.kind !== 'account') continue;
      for (const stream of this.streamsOn(inboxOf(change.userId))) await this.checkSession(stream);
    }
    await this.send([...(await framesOwed(this.context, this, changes))]);
    return changes;
  }

  private sendHeartbeats() {
    this.isHeartbeatDue = false;
    const heartbeatFor = (stream: Stream) => frame(Math.max(stream.position, this.position), 'heartbeat', {});
    return this.send([...this.streams].map((stream) => [stream, [heartbeatFor(stream)]]));
  }

  private async send(owed: [Stream, Buffer[]][]) {
    for await (const turn of batchesOf(owed, STREAMS_PER_TURN)) {
      for (const [stream, frames] of turn) sendFrames(stream, frames);
    }
  }

  private async checkSession(stream: Stream) {
    const viewer = await viewerLoader(this.context).load(stream.viewer.tokenHash);
    if (viewer) stream.viewer = viewer;
    else stream.response.end();
  }
}
