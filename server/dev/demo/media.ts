import { randomUUID } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import { PDFDocument, PDFName, PDFString } from 'pdf-lib';
import sharp from 'sharp';
import type { MemberContext } from '../../src/context.js';
import type { Attachment } from '../../src/modules/media/schemas.js';
import { getMediaPaths } from '../../src/modules/media/storage.js';
import { insertMediaRow, prepareMediaRow } from '../../src/modules/media/uploads.js';

export interface DemoFile {
  name: string;
  mime: string;
  content: Uint8Array | string;
}

/** Draws a mountain landscape in the given HSL `hue`. */
export async function drawLandscape(name: string, hue: number): Promise<DemoFile> {
  const peakX = 250 + ((hue * 7) % 200);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="800">
    <linearGradient id="sky" x2="0" y2="1">
      <stop stop-color="hsl(${hue}, 80%, 76%)"/><stop offset="1" stop-color="hsl(${hue + 30}, 80%, 91%)"/>
    </linearGradient>
    <rect width="1200" height="800" fill="url(#sky)"/>
    <circle cx="${peakX + 430}" cy="230" r="90" fill="white" opacity="0.85"/>
    <path d="M0 600 L${peakX} 260 L${peakX + 240} 540 L${peakX + 430} 390 L1200 660 V800 H0Z" fill="hsl(${hue}, 42%, 56%)"/>
    <path d="M0 660 Q300 560 600 680 T1200 640 V800 H0Z" fill="hsl(${hue}, 48%, 36%)"/>
  </svg>`;
  const content = await sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toBuffer();
  return { name, mime: 'image/jpeg', content };
}

export async function createPdf(name: string, lines: string[]): Promise<DemoFile> {
  const document = await PDFDocument.create();
  const page = document.addPage();
  page.drawText(name.replace(/\.pdf$/, ''), { x: 60, y: 760, size: 28 });
  page.drawText(lines.join('\n'), { x: 60, y: 710, size: 15, lineHeight: 26, maxWidth: 480 });
  return { name, mime: 'application/pdf', content: await document.save() };
}

/** Names a standard Chinese font without embedding it, as many office programs do. */
export async function createChinesePdf(name: string, lines: string[]): Promise<DemoFile> {
  const document = await PDFDocument.create();
  const { context } = document;
  const { node: page } = document.addPage();
  const fontName = 'STSong-Light';
  const descendantFont = context.obj({
    Type: 'Font',
    Subtype: 'CIDFontType0',
    BaseFont: fontName,
    CIDSystemInfo: {
      Registry: PDFString.of('Adobe'),
      Ordering: PDFString.of('GB1'),
      Supplement: 4,
    },
    FontDescriptor: { Type: 'FontDescriptor', FontName: fontName, Flags: 6 },
  });
  const font = context.obj({
    Type: 'Font',
    Subtype: 'Type0',
    BaseFont: fontName,
    Encoding: 'UniGB-UCS2-H',
    DescendantFonts: [descendantFont],
  });
  page.setFontDictionary(PDFName.of('Song'), context.register(font));

  const operators = lines.map(
    (line) => `<${Buffer.from(line, 'utf16le').swap16().toString('hex')}> Tj T*`,
  );
  const stream = context.stream(`BT /Song 24 Tf 44 TL 60 760 Td ${operators.join(' ')} ET`);
  page.addContentStream(context.register(stream));
  return { name, mime: 'application/pdf', content: await document.save() };
}

export async function storeDemoFile(context: MemberContext, file: DemoFile): Promise<Attachment> {
  const storageKey = randomUUID();
  await mkdir(context.config.MEDIA_DIRECTORY, { recursive: true });
  await writeFile(getMediaPaths(context.config, storageKey).contentPath, file.content);

  const row = await prepareMediaRow(context, {
    orgId: context.orgId,
    fileName: file.name,
    mime: file.mime,
    keepOriginal: false,
    storageKey,
  });
  return insertMediaRow(context, row);
}
