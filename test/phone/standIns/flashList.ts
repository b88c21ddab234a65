import { jest } from '@jest/globals';

const MEASURING = '@shopify/flash-list/dist/recyclerview/utils/measureLayout';
const box = (height) => () => ({ x: 0, y: 0, width: 390, height });

// The list itself is real. Nothing is laid out here, so it is told of a window that fits 50 rows.
jest.doMock(MEASURING, () => ({
  ...jest.requireActual<object>(MEASURING),
  measureParentSize: box(5000),
  measureFirstChildLayout: box(5000),
  measureItemLayout: box(100),
}));
