import { expect } from '@jest/globals';
import { createDeviceStorage } from '../../src/services/deviceStorage';
import { network, waitFor } from '.';
import { storage } from './standIns/asyncStorage';
import { setConnected } from './standIns/netInfo';

export function airplaneMode(on: boolean) {
  if (on) network.fail('offline');
  else network.mend();
  setConnected(!on);
}

/** Everything that the app has stored about users, decrypted. */
export async function storedText() {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith('persist:'));
  return (await Promise.all(keys.map(createDeviceStorage().getItem))).join('\n');
}

export const untilStored = (text: string) =>
  waitFor(async () => expect(await storedText()).toContain(text));

/** The app has fetched a child's progress, the last thing that it saves. Skipping time before then would time that request out. */
export const untilSaved = () => untilStored('charts');

/** The app has sent every draft, and stored that it has. */
export const untilSent = () =>
  waitFor(async () => expect(await storedText()).not.toMatch(/queued\\*"/));
