import type { ReactElement } from 'react';
import { Card } from '@/src/components/Card';
import { IconTile } from '@/src/components/IconTile';
import { Column, Row } from '@/src/components/Layout';
import { Typography } from '@/src/components/Typography';
import { useTranslation } from '@/src/i18n';

export function TotalHoursCard({ totalHours }: { totalHours: number }): ReactElement {
  const { t, formatNumber } = useTranslation();
  return (
    <Card>
      <Row gap="lg">
        <IconTile icon="school" color="indigo" size={56} />
        <Column isFlexible>
          <Typography variant="secondary" color="secondaryText">
            {t('records.training.total')}
          </Typography>
          <Typography variant="display">
            {t('records.training.hourCount', {
              count: totalHours,
              hours: formatNumber(totalHours),
            })}
          </Typography>
        </Column>
      </Row>
    </Card>
  );
}
