import { jest } from '@jest/globals';

type Name = 'camera' | 'microphone' | 'notifications';

/** What the user will say to each prompt. Unless set, they allow it. */
export const answers: Partial<Record<Name, 'granted' | 'denied' | 'blocked'>> = {};

/** The prompts shown so far, in order. */
export const prompts: Name[] = [];

export const openSettings = jest.fn(async () => undefined);

export function reset() {
  for (const name of Object.keys(answers)) delete answers[name];
  prompts.length = 0;
  openSettings.mockClear();
}

const check = async (name: Name) =>
  prompts.includes(name) ? (answers[name] ?? 'granted') : 'denied';

function request(name: Name) {
  prompts.push(name);
  return check(name);
}

jest.doMock('react-native-permissions', () => ({
  PERMISSIONS: {
    IOS: { CAMERA: 'camera', MICROPHONE: 'microphone' },
    ANDROID: { CAMERA: 'camera', RECORD_AUDIO: 'microphone' },
  },
  check,
  request,
  checkNotifications: async () => ({ status: await check('notifications') }),
  requestNotifications: async () => ({ status: await request('notifications') }),
  openSettings,
}));
