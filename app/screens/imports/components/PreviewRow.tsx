import type { ReactElement } from 'react';
import { Column, Row } from '@/src/components/Layout';
import { RowFrame } from '@/src/components/ListRow';
import { Tag } from '@/src/components/Tag';
import { Typography } from '@/src/components/Typography';
import { useImportText } from '@/src/features/imports/useImportText';
import { useTranslation } from '@/src/i18n';
import type { ImportRow } from '@/src/services/api/generated';
import { OUTCOME_STYLES } from '../outcomeStyles';

const REASON_COLORS = {
  added: 'text',
  updated: 'warning',
  skipped: 'secondaryText',
  invalid: 'danger',
} as const;

export function PreviewRow({ row }: { row: ImportRow }): ReactElement {
  const { t } = useTranslation();
  const { describeCell, describeChange, describeReason } = useImportText();
  const { rowNumber, outcome, reason, identifier } = row;
  const position = reason?.cell ? describeCell(reason.cell) : t('imports.row', { rowNumber });

  return (
    <RowFrame>
      <Column isFlexible accessible gap="xs">
        <Row>
          <Column isFlexible>
            <Typography weight="semibold" numberOfLines={2}>
              {row.title}
            </Typography>
            <Typography variant="caption" color="secondaryText">
              {identifier ? `${position} · ${identifier}` : position}
            </Typography>
          </Column>
          <Tag tone={OUTCOME_STYLES[outcome].tone} label={t(`imports.outcomes.${outcome}.tag`)} />
        </Row>
        <Column>
          {row.changes.map((change) => (
            <Typography key={change.field} variant="secondary">
              {describeChange(change)}
            </Typography>
          ))}
          {reason && (
            <Typography variant="secondary" color={REASON_COLORS[outcome]}>
              {describeReason(reason)}
            </Typography>
          )}
        </Column>
      </Column>
    </RowFrame>
  );
}
