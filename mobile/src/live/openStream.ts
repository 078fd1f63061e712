import type { LiveEvents } from '@contract/live';
import EventSource from 'react-native-sse';

type EventName = keyof LiveEvents;
const EVENT_NAMES: EventName[] = [
  'show.created',
  'show.updated',
  'show.removed',
  'notice',
  'reset',
  'heartbeat',
];
const FRAMING_LENGTH = 40;

export type LiveEvent = {
  [Name in EventName]: { id: number; name: Name; data: LiveEvents[Name] };
}[EventName];

interface StreamHandlers {
  /** `length` is what the event added to the response, all of which the library keeps in memory. */
  onEvent: (event: LiveEvent, length: number) => void;
  onEnd: (status?: number) => void;
}

/** One request for the stream, which tells once of its end and never opens again. Returns what closes it. */
export function openStream(
  url: string,
  headers: Record<string, string>,
  handlers: StreamHandlers,
): () => void {
  let hasOpened = false;
  let isClosed = false;

  function close() {
    isClosed = true;
    source.removeAllEventListeners();
    source.close();
  }

  function end(status?: number) {
    if (isClosed) return;
    close();
    handlers.onEnd(status);
  }

  const source = new EventSource<EventName>(url, {
    headers,
    timeoutBeforeConnection: 0,
    pollingInterval: 1,
    lineEndingCharacter: '\n',
  });
  // The library has no event for a response that the server ended. It only opens again.
  const request = source.open.bind(source);
  source.open = () => {
    if (hasOpened) return end();
    hasOpened = true;
    request();
  };

  source.addEventListener('error', (error) => end(error.type === 'error' ? error.xhrStatus : undefined));
  for (const name of EVENT_NAMES) {
    source.addEventListener(name, ({ lastEventId, data }) => {
      if (data === null) return;
      handlers.onEvent(
        { id: Number(lastEventId), name, data: JSON.parse(data) },
        data.length + FRAMING_LENGTH,
      );
    });
  }
  return close;
}
