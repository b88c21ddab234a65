import { once } from 'node:events';
import WebSocket from 'ws';
import { SIGNALLING_PATH } from '../../src/types/signalling';

export const ZEGO_SETTINGS = {
  appId: 1234567890,
  serverSecret: '0123456789abcdef0123456789abcdef',
  serverUrl: 'wss://zego.invalid/ws',
};

/** Takes a seat in a call, as the other person's device would. */
export async function takeSeat(origin: string, token: string) {
  const socket = new WebSocket(`${origin.replace('http', 'ws')}/api${SIGNALLING_PATH}`);
  await once(socket, 'open');
  socket.send(JSON.stringify({ type: 'hello', token }));
  await once(socket, 'message');
  return socket;
}
