import { jest } from '@jest/globals';
import { Linking } from 'react-native';

/** The link that launches the app, and those that the app hands to the phone's browser. */
export const links = { initial: null as string | null, opened: [] as string[] };

export const reset = () => Object.assign(links, { initial: null, opened: [] });

jest.mocked(Linking.getInitialURL).mockImplementation(async () => links.initial);
jest.mocked(Linking.openURL).mockImplementation(async (url) => void links.opened.push(url));
