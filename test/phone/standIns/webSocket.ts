import WebSocket from 'ws';

// A phone has WebSocket built in, and tells of a failure only through `onerror` and `onclose`.
class PhoneWebSocket extends WebSocket {
  constructor(url: string) {
    super(url);
    this.on('error', () => undefined);
  }
}

Object.assign(globalThis, { WebSocket: PhoneWebSocket });
