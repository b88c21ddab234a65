import type { CallEnding } from '../../types/calls';
import {
  closeCodes,
  HEARTBEAT_MS,
  SIGNALLING_PATH,
  type DeviceMessage,
  type ServerEnding,
  type ServerMessage,
} from '../../types/signalling';
import { serverUrl } from '../serverUrl';

const SILENCE_LIMIT_MS = 3 * HEARTBEAT_MS;

const endingOf = (code: number): CallEnding =>
  (Object.keys(closeCodes) as ServerEnding[]).find((name) => closeCodes[name] === code) ?? 'lost';

interface Listener {
  onMessage(message: ServerMessage): void;
  onEnd(ending: CallEnding): void;
}

export class SignallingSocket {
  private readonly socket: WebSocket;
  private silence?: ReturnType<typeof setTimeout>;

  constructor(token: string, { onMessage, onEnd }: Listener) {
    const expectMessage = () => {
      clearTimeout(this.silence);
      this.silence = setTimeout(() => onEnd('lost'), SILENCE_LIMIT_MS);
    };
    this.socket = new WebSocket(`${serverUrl().replace(/^http/, 'ws')}/api${SIGNALLING_PATH}`);
    // The token travels as a message, because addresses end up in proxies' logs.
    this.socket.onopen = () => this.send({ type: 'hello', token });
    this.socket.onclose = ({ code }) => onEnd(endingOf(code));
    this.socket.onmessage = ({ data }) => {
      expectMessage();
      onMessage(JSON.parse(data) as ServerMessage);
    };
    expectMessage();
  }

  send(message: DeviceMessage): void {
    if (this.socket.readyState === WebSocket.OPEN) this.socket.send(JSON.stringify(message));
  }

  close(): void {
    clearTimeout(this.silence);
    this.socket.onclose = this.socket.onmessage = null;
    this.socket.close();
  }
}
