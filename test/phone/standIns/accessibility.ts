import { jest } from '@jest/globals';
import { AccessibilityInfo } from 'react-native';

// With less motion, one screen replaces another at once.
jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(true);
