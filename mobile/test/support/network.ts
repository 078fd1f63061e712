import { setMaxListeners } from 'node:events';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import NativeFormData from 'react-native/Libraries/Network/FormData';
import { device, listen } from './device';

// React Native's networking is native code. These give the app the same interfaces over Node's real sockets.
const { node } = globalThis;

let connection = new AbortController();
listen('connection', () => {
  if (!device.isOnline) dropConnections();
});

export function dropConnections() {
  connection.abort();
  connection = new AbortController();
}

async function phoneFetch(url, init = {}) {
  if (!device.isOnline) throw new TypeError('Network request failed');
  const request = new AbortController();
  setMaxListeners(0, connection.signal);
  for (const signal of [connection.signal, init.signal]) {
    if (signal?.aborted) request.abort();
    signal?.addEventListener('abort', () => request.abort());
  }
  return node.fetch(String(url), { ...init, signal: request.signal });
}

function bodyOf(data) {
  if (!(data instanceof NativeFormData)) return data;
  const form = new node.FormData();
  for (const { fieldName, string, uri, name, type } of data.getParts()) {
    if (uri) form.append(fieldName, new node.Blob([readFileSync(fileURLToPath(uri))], { type }), name);
    else form.append(fieldName, string);
  }
  return form;
}

class PhoneRequest {
  static LOADING = 3;
  static DONE = 4;
  readyState = 0;
  status = 0;
  responseText = '';
  upload = {};
  headers = {};
  controller = new AbortController();

  open(method, url) {
    Object.assign(this, { method, url, readyState: 1 });
  }

  setRequestHeader(name, value) {
    this.headers[name.toLowerCase()] = String(value);
  }

  getResponseHeader(name) {
    return this.response.headers.get(name);
  }

  abort() {
    this.controller.abort();
  }

  advance(readyState) {
    this.readyState = readyState;
    this.onreadystatechange?.();
  }

  async receive(data) {
    const { url, method, headers, controller } = this;
    this.response = await phoneFetch(url, { method, headers, body: bodyOf(data), signal: controller.signal });
    this.status = this.response.status;
    if (data) this.upload.onprogress?.({ loaded: 1, total: 1 });
    const decoder = new node.TextDecoder();
    for await (const chunk of this.response.body ?? []) {
      this.responseText += decoder.decode(chunk, { stream: true });
      this.advance(PhoneRequest.LOADING);
    }
  }

  async send(data) {
    const outcome = await this.receive(data).then(
      () => 'onload',
      () => (this.controller.signal.aborted ? 'onabort' : 'onerror'),
    );
    this.advance(PhoneRequest.DONE);
    this[outcome]?.();
  }
}

export function installNetwork() {
  Object.assign(globalThis, { fetch: phoneFetch, XMLHttpRequest: PhoneRequest, FormData: NativeFormData });
}
