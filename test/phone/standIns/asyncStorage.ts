import { jest } from '@jest/globals';
import storage from '@react-native-async-storage/async-storage/jest/async-storage-mock';

export { storage };

let unreadable: RegExp | undefined;

/** Makes the entries with these names fail to load, until the function it gives is called. */
export function failReads(names: RegExp) {
  unreadable = names;
  return () => (unreadable = undefined);
}

export function reset() {
  unreadable = undefined;
  return storage.clear();
}

const getItem = (name: string) =>
  unreadable?.test(name) ? Promise.reject(new Error('Disk I/O error')) : storage.getItem(name);

jest.doMock('@react-native-async-storage/async-storage', () => ({ ...storage, getItem }));
