import { jest } from '@jest/globals';

jest.doMock('expo-font', () => ({ useFonts: () => [true, null] }));
