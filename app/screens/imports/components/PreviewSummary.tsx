import type { ReactElement } from 'react';
import { ConnectionNotice } from '@/app/components/ConnectionNotice';
import { Card } from '@/src/components/Card';
import { ProportionBar } from '@/src/components/charts/ProportionBar';
import { FilterChips } from '@/src/components/FilterChips';
import { Notice } from '@/src/components/states/Notice';
import { Typography } from '@/src/components/Typography';
import { useTranslation } from '@/src/i18n';
import type { ImportOutcome, ImportPreview } from '@/src/services/api/generated';
import { OUTCOME_STYLES, OUTCOMES } from '../outcomeStyles';

interface PreviewSummaryProps {
  preview: ImportPreview;
  outcome: ImportOutcome | undefined;
  onOutcomeChange: (outcome: ImportOutcome | undefined) => void;
}

export function PreviewSummary({
  preview,
  outcome,
  onOutcomeChange,
}: PreviewSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { counts, newDepartmentCount } = preview;
  const options = OUTCOMES.map((value) => ({ value, label: t(`imports.outcomes.${value}.group`) }));
  const filterOptions = options.filter(({ value }) => counts[value] > 0);

  return (
    <>
      <ConnectionNotice />
      <Card>
        <ProportionBar
          segments={options.map(({ value, label }) => ({
            label,
            value: counts[value],
            color: OUTCOME_STYLES[value].color,
          }))}
        />
        {newDepartmentCount > 0 && (
          <Typography variant="secondary" color="secondaryText" isCentered>
            {t('imports.preview.newDepartments', { count: newDepartmentCount })}
          </Typography>
        )}
      </Card>
      {counts.invalid > 0 && (
        <Notice
          tone="danger"
          text={t('imports.preview.invalidRows', { count: counts.invalid })}
          action={
            outcome !== 'invalid' &&
            filterOptions.length > 1 && {
              label: t('common.view'),
              onPress: () => onOutcomeChange('invalid'),
            }
          }
        />
      )}
      {filterOptions.length > 1 && (
        <FilterChips
          options={[{ value: undefined, label: t('imports.preview.all') }, ...filterOptions]}
          value={outcome}
          onChange={onOutcomeChange}
        />
      )}
    </>
  );
}
