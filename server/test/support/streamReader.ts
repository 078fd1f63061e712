import { once } from 'node:events';
import { get } from 'node:http';
import { createInterface } from 'node:readline';
import { onTestFinished, vi } from 'vitest';

/** Opens the live stream and collects its events as `{id, event, data}` until the test ends. */
export async function openStream(server, { token }, { query = {}, lastEventId } = {}) {
  const headers = {
    authorization: `Bearer ${token}`,
    ...(lastEventId !== undefined && { 'last-event-id': lastEventId }),
  };
  const request = get(`${server.url}/shows/stream?${new URLSearchParams(query)}`, { headers });
  const [response] = await once(request, 'response');
  const close = () => void request.destroy();
  onTestFinished(close);

  const events = [];
  let fields = {};
  createInterface({ input: response })
    .on('error', close)
    .on('line', (line) => {
      const [, name, value] = /^(\w+): (.*)$/s.exec(line) ?? [];
      if (name) fields[name] = name === 'data' ? JSON.parse(value) : value;
      if (line !== '') return;
      if (fields.event) events.push(fields);
      fields = {};
    });

  return {
    status: response.statusCode,
    response,
    events,
    close,
    ended: new Promise((resolve) => response.on('close', resolve)),
    /** Waits for the first event with this name whose data passes the test. */
    next: (name, passes = () => true) =>
      vi.waitUntil(() => events.find(({ event, data }) => event === name && passes(data)), {
        timeout: 20_000,
        interval: 5,
      }),
  };
}
