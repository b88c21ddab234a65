import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import sharp from 'sharp';
import { msg } from '../../../../src/locales/messages';
import { MEGABYTE } from '../../../../src/rules/files';
import { Refusal } from '../../../platform/Refusal';
import type { PictureSource } from './convertPicture';
import { cleanPage } from './pictures';

const MAX_PDF_MB = 100;
/** A4's, in points. */
const LONG_SIDE = 842;

async function addPages(pdf: PDFKit.PDFDocument, pages: PictureSource[]): Promise<void> {
  let total = 0;
  for (const page of pages) {
    const { bytes } = await cleanPage(page);
    total += bytes.length;
    if (total > MAX_PDF_MB * MEGABYTE) {
      throw new Refusal(
        'too_large',
        msg('That scan is too long. Its pages pass {max, number} MB. Scan fewer pages at a time.', {
          max: MAX_PDF_MB,
        }),
      );
    }
    const pixels = await sharp(bytes).metadata();
    const scale = LONG_SIDE / Math.max(pixels.width, pixels.height);
    const [width, height] = [pixels.width * scale, pixels.height * scale];
    pdf.addPage({ size: [width, height], margin: 0 }).image(bytes, 0, 0, { width, height });
  }
}

/**
 * Writes pictures to `path` as the pages of a PDF, and returns its size. Each page takes a turn of
 * its own and goes straight to disk, so a long scan holds up nobody.
 */
export async function bindPages(pages: PictureSource[], path: string): Promise<number> {
  // The library is large, and few uploads need it.
  const { default: PDFDocument } = await import('pdfkit');
  const pdf = new PDFDocument({ autoFirstPage: false });
  const file = createWriteStream(path, { mode: 0o600 });
  await Promise.all([pipeline(pdf, file), addPages(pdf, pages).finally(() => pdf.end())]);
  return file.bytesWritten;
}
