// Stands in for ZEGOCLOUD's native module alone: the package's own JavaScript runs above it.
import { DeviceEventEmitter, NativeModules } from 'react-native';
import type { ZegoEventListener } from 'zego-express-engine-reactnative/lib/ZegoExpressEventHandler';

const PREFIX = 'im.zego.reactnative.';

const atRest = () => ({
  profile: null as { appID: number; appSign: string } | null,
  config: null as unknown,
  camera: false,
  microphone: false,
  frontCamera: true,
  login: null as { roomID: string; user: { userID: string }; token: string } | null,
  /** What was on at the moment that each stream began. */
  published: [] as { streamID: string; camera: boolean; microphone: boolean }[],
  playing: [] as string[],
  /** What the next login resolves with. A refusal does not reject. */
  loginError: 0,
});

export const zego = atRest();

export const reset = () => Object.assign(zego, atRest());

export function emit<Name extends keyof ZegoEventListener>(
  name: Name,
  ...data: Parameters<ZegoEventListener[Name]>
) {
  DeviceEventEmitter.emit(PREFIX + name, { data });
}

const methods = {
  setEngineConfig: (config) => void (zego.config = config),
  createEngineWithProfile: (profile) =>
    void Object.assign(zego, { profile, camera: true, microphone: true }),
  destroyEngine: () =>
    void Object.assign(zego, { profile: null, camera: false, microphone: false, playing: [] }),
  enableCamera: (on) => void (zego.camera = on),
  muteMicrophone: (muted) => void (zego.microphone = !muted),
  useFrontCamera: (front) => void (zego.frontCamera = front),
  enableAudioCaptureDevice() {},
  setAudioRouteToSpeaker() {},
  startPreview() {},
  stopPreview() {},
  loginRoom(roomID, user, { token }) {
    const errorCode = zego.loginError;
    if (!errorCode) zego.login = { roomID, user, token };
    emit('roomStateChanged', roomID, errorCode ? 2 : 1, errorCode, '{}');
    return { errorCode, extendedData: '{}' };
  },
  logoutRoom: () => (zego.login = null),
  renewToken(roomID, token) {
    if (zego.login?.roomID === roomID) zego.login!.token = token;
  },
  startPublishingStream(streamID) {
    zego.published.push({ streamID, camera: zego.camera, microphone: zego.microphone });
  },
  startPlayingStream(streamID) {
    if (!zego.playing.includes(streamID)) zego.playing.push(streamID);
    emit('playerStateUpdate', streamID, 2, 0, '{}');
  },
  stopPlayingStream(streamID) {
    zego.playing = zego.playing.filter((id) => id !== streamID);
    emit('playerStateUpdate', streamID, 0, 0, '{}');
  },
};

NativeModules.ZegoExpressNativeModule = {
  prefix: PREFIX,
  addListener() {},
  removeListeners() {},
  ...Object.fromEntries(
    Object.entries(methods).map(([name, method]: [string, any]) => [
      name,
      async (...args) => method(...args),
    ]),
  ),
};
