import { jest } from '@jest/globals';
import { rmSync, truncateSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { Platform } from 'react-native';
import { CACHE, DISK, writeToDisk } from './blobUtil';

interface Choice {
  name: string;
  mime?: string;
  bytes?: Uint8Array;
  /** Pads the file to this size without filling the disk. */
  size?: number;
  /** Android's gallery can give the user's own file rather than a copy. */
  original?: boolean;
}

const atRest = () => ({
  /** What the user picks next. With nothing, they cancel. */
  choices: [] as Choice[],
  refusal: null as null | 'E_NO_LIBRARY_PERMISSION' | 'E_NO_CAMERA_PERMISSION',
  lastOptions: null as unknown,
});

export const pickers = atRest();

export const reset = () => Object.assign(pickers, atRest());

const copies = () =>
  Platform.OS === 'ios' ? join(DISK, 'tmp') : join(CACHE, 'react-native-image-crop-picker');

function place(folder: string, { name, bytes = Buffer.alloc(0), size = bytes.length }: Choice) {
  const path = join(folder, name);
  writeToDisk(path, bytes);
  truncateSync(path, size);
  return { path, size };
}

async function open(options) {
  pickers.lastOptions = options;
  const code = pickers.refusal ?? (pickers.choices.length ? null : 'E_PICKER_CANCELLED');
  if (code) throw Object.assign(new Error(code), { code });
  const media = pickers.choices.splice(0).map((choice) => {
    const isOriginal = choice.original && Platform.OS === 'android';
    const { path, size } = place(isOriginal ? join(DISK, 'DCIM') : copies(), choice);
    return { path: `file://${path}`, size, filename: choice.name, mime: choice.mime };
  });
  return options.multiple ? media : media[0];
}

jest.doMock('react-native-image-crop-picker', () => ({
  openPicker: open,
  openCamera: open,
  clean: async () => rmSync(copies(), { recursive: true, force: true }),
}));

// It gives no size, which the real one may leave out.
jest.doMock('expo-document-picker', () => ({
  async getDocumentAsync() {
    const assets = pickers.choices.splice(0).map((choice) => ({
      uri: pathToFileURL(place(join(CACHE, 'DocumentPicker'), choice).path).href,
      name: choice.name,
      mimeType: choice.mime,
    }));
    return assets.length ? { canceled: false, assets } : { canceled: true, assets: null };
  },
}));
