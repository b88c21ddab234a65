import type { FileHandle } from 'node:fs/promises';
import { DOCX } from '../../../../src/rules/files';
import { damaged } from './damaged';
import { readAt } from './readAt';
import { withFile } from './withFile';

type WholenessTest = (file: FileHandle, size: number) => Promise<boolean>;

const endsWith =
  (mark: string, within: number): WholenessTest =>
  async (file, size) =>
    (await readAt(file, Math.max(0, size - within), within)).includes(mark, 0, 'latin1');

const FREE_SECTOR = 0xffffffff;
const TABLES_IN_HEADER = 109;

/** A `.doc` is a compound file (MS-CFB), whose allocation tables name every sector in use. */
const hasAllSectors: WholenessTest = async (file, size) => {
  const header = await readAt(file, 0, 512);
  const sectorSize = 2 ** header.readUInt16LE(30);
  const sectors = Math.ceil(size / sectorSize) - 1;
  const tables = header.readUInt32LE(44);
  const perTable = sectorSize / 4;
  if (tables > TABLES_IN_HEADER) return sectors > (tables - 1) * perTable;

  for (let index = Math.floor(sectors / perTable); index < tables; index++) {
    const position = (header.readUInt32LE(76 + index * 4) + 1) * sectorSize;
    const table = await readAt(file, position, sectorSize);
    for (let entry = Math.max(0, sectors - index * perTable); entry < perTable; entry++) {
      if (table.readUInt32LE(entry * 4) !== FREE_SECTOR) return false;
    }
  }
  return true;
};

const wholenessTests: Record<string, WholenessTest> = {
  // Scanners pad a PDF after its last line, and a ZIP may end in a comment of 64 KB.
  'application/pdf': endsWith('%%EOF', 16 * 1024),
  [DOCX]: endsWith('PK\x05\x06', 65 * 1024),
  'application/msword': hasAllSectors,
};

/** Refuses a document whose end is missing. Documents are otherwise kept byte for byte. */
export async function checkDocument(path: string, mime: string): Promise<void> {
  const isWhole = wholenessTests[mime];
  if (!isWhole || !(await withFile(path, 'r', isWhole))) throw damaged();
}
