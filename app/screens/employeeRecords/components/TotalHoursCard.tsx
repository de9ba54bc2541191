import type { ReactElement } from 'react';
import { Card } from '@/src/components/Card';
import { IconTile } from '@/src/components/IconTile';
import { Column, Row } from '@/src/components/Layout';
import { Typography } from '@/src/components/Typography';
import { useHoursFormat } from '@/src/features/employeeRecords/useHoursFormat';
import { useTranslation } from '@/src/i18n';

export function TotalHoursCard({ totalHours }: { totalHours: number }): ReactElement {
  const { t } = useTranslation();
  const formatHours = useHoursFormat();
  return (
    <Card>
      <Row gap="lg">
        <IconTile icon="school" color="indigo" size={56} />
        <Column isFlexible>
          <Typography variant="secondary" color="secondaryText">
            {t('records.training.total')}
          </Typography>
          <Typography variant="display">{formatHours(totalHours)}</Typography>
        </Column>
      </Row>
    </Card>
  );
}
