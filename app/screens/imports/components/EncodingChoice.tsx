import { useState, type ReactElement } from 'react';
import { OptionRow } from '@/src/components/OptionRow';
import { OptionSheet } from '@/src/components/overlays/OptionSheet';
import type { Option } from '@/src/components/SegmentedControl';
import { EmptyState } from '@/src/components/states/EmptyState';
import { useTranslation, type Translate } from '@/src/i18n';
import type { ImportEncoding } from '@/src/services/api/generated';

const ENCODINGS: ImportEncoding[] = [
  'utf-8',
  'windows-1252',
  'gb18030',
  'big5',
  'shift_jis',
  'euc-kr',
  'windows-1250',
  'windows-1251',
  'macintosh',
  'utf-16le',
  'utf-16be',
];

interface EncodingChoiceProps {
  value: ImportEncoding | undefined;
  onChange: (encoding: ImportEncoding) => void;
}

function listOptions(t: Translate): Option<ImportEncoding>[] {
  return ENCODINGS.map((value) => ({ value, label: t(`imports.encoding.names.${value}`) }));
}

export function EncodingRow({ value = 'utf-8', onChange }: EncodingChoiceProps): ReactElement {
  const { t } = useTranslation();
  return (
    <OptionRow
      title={t('imports.encoding.title')}
      options={listOptions(t)}
      value={value}
      onChange={onChange}
    />
  );
}

/** Says that the file is not valid in the encoding `value`, and offers the others. */
export function InvalidEncodingState({
  value = 'utf-8',
  onChange,
}: EncodingChoiceProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <EmptyState
        icon="language"
        tone="warning"
        title={t('imports.encoding.invalid', { encoding: t(`imports.encoding.names.${value}`) })}
        hint={t('imports.encoding.hint')}
        action={{
          label: t('imports.encoding.choose'),
          icon: 'language',
          onPress: () => setIsOpen(true),
        }}
      />
      <OptionSheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('imports.encoding.title')}
        options={listOptions(t)}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
