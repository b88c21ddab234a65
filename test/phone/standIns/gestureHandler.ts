import { jest } from '@jest/globals';
import 'react-native-gesture-handler/jestSetup';

// Gesture handler treats this as optional, and the app animates nothing with it.
jest.doMock('react-native-reanimated', () => ({}));
