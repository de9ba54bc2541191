import type { ReactElement } from 'react';
import { FileTypeIcon } from '@/app/components/media/FileTypeIcon';
import { ListRow } from '@/src/components/ListRow';
import { OptionRow } from '@/src/components/OptionRow';
import type { ImportSettings } from '@/src/features/imports/importApi';
import { useTranslation } from '@/src/i18n';
import type { ImportLayout } from '@/src/services/api/generated';
import { EncodingRow } from './EncodingChoice';

export type SourceOptions = Pick<ImportSettings, 'encoding' | 'sheetIndex' | 'headerRowNumber'>;

interface SourceRowsProps {
  fileName: string;
  layout: ImportLayout;
  options: SourceOptions;
  onChange: (options: SourceOptions) => void;
}

/** The file, and the choices that decide which of its cells form the table. */
export function SourceRows({ fileName, layout, options, onChange }: SourceRowsProps): ReactElement {
  const { t, formatNumber } = useTranslation();
  const { rowCount, sheetNames } = layout;
  const headerOptions = layout.leadingRows.map(({ rowNumber, text }) => ({
    value: rowNumber,
    label: `${t('imports.row', { rowNumber })} · ${text}`,
  }));

  return (
    <>
      <ListRow
        leading={<FileTypeIcon fileName={fileName} />}
        title={fileName}
        subtitle={t('imports.columns.rowCount', {
          count: rowCount,
          countText: formatNumber(rowCount),
        })}
      />
      {layout.format === 'csv' && (
        <EncodingRow value={options.encoding} onChange={(encoding) => onChange({ encoding })} />
      )}
      {sheetNames.length > 1 && (
        <OptionRow
          title={t('imports.columns.sheet')}
          options={sheetNames.map((label, value) => ({ value, label }))}
          value={layout.sheetIndex}
          onChange={(sheetIndex) => onChange({ sheetIndex })}
        />
      )}
      <OptionRow
        title={t('imports.columns.headerRow')}
        options={[{ value: 0, label: t('imports.columns.noHeader') }, ...headerOptions]}
        value={layout.headerRowNumber}
        onChange={(headerRowNumber) => onChange({ ...options, headerRowNumber })}
      />
    </>
  );
}
