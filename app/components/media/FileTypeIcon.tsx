import type { ReactElement } from 'react';
import type { IconName } from '@/src/components/Icon';
import { IconTile } from '@/src/components/IconTile';
import type { Tone } from '@/src/constants/theme';

const FILE_TYPES: { pattern: RegExp; icon: IconName; tone: Tone }[] = [
  { pattern: /\.pdf$/i, icon: 'document-text', tone: 'danger' },
  { pattern: /\.(md|markdown)$/i, icon: 'logo-markdown', tone: 'info' },
  { pattern: /\.(docx?|txt|rtf|odt)$/i, icon: 'document-text', tone: 'info' },
  { pattern: /\.(xlsx?|csv|tsv|ods)$/i, icon: 'grid', tone: 'success' },
  { pattern: /\.(png|jpe?g|gif|webp|heic|svg)$/i, icon: 'image', tone: 'success' },
  { pattern: /\.(pptx?|key|odp)$/i, icon: 'easel', tone: 'warning' },
  { pattern: /\.(zip|7z|rar|gz)$/i, icon: 'archive', tone: 'warning' },
];

export function FileTypeIcon({
  fileName,
  size,
}: {
  fileName: string;
  size?: number;
}): ReactElement {
  const fileType = FILE_TYPES.find(({ pattern }) => pattern.test(fileName));
  return (
    <IconTile icon={fileType?.icon ?? 'document'} tone={fileType?.tone ?? 'neutral'} size={size} />
  );
}
