export type DocumentFormat = 'markdown' | 'text' | 'pdf' | 'docx';

const FORMATS: { format: DocumentFormat; namePattern: RegExp; mime: string }[] = [
  { format: 'markdown', namePattern: /\.(md|markdown)$/i, mime: 'text/markdown' },
  { format: 'text', namePattern: /\.(txt|csv|tsv|log|json|ya?ml)$/i, mime: 'text/plain' },
  { format: 'pdf', namePattern: /\.pdf$/i, mime: 'application/pdf' },
  {
    format: 'docx',
    namePattern: /\.docx$/i,
    mime: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
  },
];

/** The extension takes precedence, because pickers report a generic type for many files. */
export function detectFormat(file: { name: string; mime: string | null }): DocumentFormat | null {
  const match =
    FORMATS.find(({ namePattern }) => namePattern.test(file.name)) ??
    FORMATS.find(({ mime }) => mime === file.mime);
  return match?.format ?? null;
}

export function isTextFormat(format: DocumentFormat | null): boolean {
  return format === 'text' || format === 'markdown';
}
