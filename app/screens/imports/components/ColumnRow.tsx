import { useState, type ReactElement } from 'react';
import { ListRow } from '@/src/components/ListRow';
import { OptionSheet } from '@/src/components/overlays/OptionSheet';
import { Tag } from '@/src/components/Tag';
import { useTranslation } from '@/src/i18n';
import type { ImportColumn, ImportColumnTarget, ImportField } from '@/src/services/api/generated';

interface ColumnRowProps {
  column: ImportColumn;
  fields: ImportField[];
  target: ImportColumnTarget | undefined;
  onChange: (target: ImportColumnTarget) => void;
}

/** One column of the file, with the field that it fills. */
export function ColumnRow({
  column,
  fields,
  target = 'ignored',
  onChange,
}: ColumnRowProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = column.header || t('imports.columns.unnamed', { letter: column.letter });
  const targets: ImportColumnTarget[] = [...fields, 'ignored'];

  return (
    <>
      <ListRow
        title={title}
        subtitle={column.examples.join(' · ') || t('imports.columns.empty')}
        tag={
          <Tag
            tone={target === 'ignored' ? 'neutral' : 'info'}
            label={t(`imports.fields.${target}`)}
          />
        }
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('imports.columns.chooseField', { column: title })}
        options={targets.map((value) => ({ value, label: t(`imports.fields.${value}`) }))}
        value={target}
        onChange={onChange}
      />
    </>
  );
}
