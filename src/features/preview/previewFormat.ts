import type { FileDescriptor } from '@/src/services/device/types';

export type TextFormat = 'markdown' | 'text';

const FORMATS: { format: TextFormat | 'pdf'; namePattern: RegExp; mime: string }[] = [
  { format: 'markdown', namePattern: /\.(md|markdown)$/i, mime: 'text/markdown' },
  { format: 'text', namePattern: /\.(txt|csv|tsv|log|json|ya?ml)$/i, mime: 'text/plain' },
  { format: 'pdf', namePattern: /\.pdf$/i, mime: 'application/pdf' },
];

/** Follows the server's `detectFormat`: the extension takes precedence over the reported type. */
export function getPreviewFormat(file: FileDescriptor): TextFormat | 'pdf' | undefined {
  const formatByName = FORMATS.find(({ namePattern }) => namePattern.test(file.name));
  return (formatByName ?? FORMATS.find(({ mime }) => mime === file.mime))?.format;
}
