import { jest } from '@jest/globals';
import storage from '@react-native-async-storage/async-storage/jest/async-storage-mock';

export { storage };

export const reset = () => storage.clear();

jest.doMock('@react-native-async-storage/async-storage', () => storage);
