import { detectCfbf } from '@file-type/cfbf';
import { FileTypeParser } from 'file-type/node';
import { formatOf, type FileFormat } from '../../../../src/rules/files';
import { asDamaged } from './damaged';
import { readStart } from './readAt';

const PDF_HEADER = '%PDF-';
/** Readers look this far for the header, so programs get away with writing something before it. */
const PDF_HEADER_WITHIN = 1024;

/** By the bytes alone. Undefined for a format that is not accepted. */
export async function detectFormat(path: string): Promise<FileFormat | undefined> {
  const parser = new FileTypeParser({ customDetectors: [detectCfbf] });
  const detected = await parser.fromFile(path).catch(asDamaged);
  // This comes first, since an archive may hold a PDF near its start.
  if (detected) return formatOf(detected.mime);
  const start = await readStart(path, PDF_HEADER_WITHIN + PDF_HEADER.length - 1);
  return start.includes(PDF_HEADER) ? formatOf('application/pdf') : undefined;
}
