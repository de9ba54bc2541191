import type { ReactElement } from 'react';
import { RowGroup, SectionTitle } from '@/src/components/Card';
import type { IconName } from '@/src/components/Icon';
import { IconTile } from '@/src/components/IconTile';
import { ListRow, UNLIMITED_LINE_COUNT } from '@/src/components/ListRow';
import type { TileColor } from '@/src/constants/theme';
import { useTranslation } from '@/src/i18n';
import type { Holding } from '@/src/services/api/generated';

const TILES: Record<Holding['kind'], { icon: IconName; color: TileColor }> = {
  tasks: { icon: 'checkbox', color: 'green' },
  approvalSteps: { icon: 'checkmark-done', color: 'amber' },
  approvalTemplates: { icon: 'document-text', color: 'magenta' },
  customers: { icon: 'briefcase', color: 'navy' },
  departments: { icon: 'git-network', color: 'teal' },
  groups: { icon: 'chatbubbles', color: 'blue' },
  events: { icon: 'calendar', color: 'indigo' },
  equipment: { icon: 'cube', color: 'steel' },
};

export function HoldingList({ holdings }: { holdings: Holding[] }): ReactElement {
  const { t, formatNumber } = useTranslation();

  function describeHolding({ kind, count, names }: Holding): string {
    if (kind === 'groups') return t('offboarding.groupsHint');
    const isTruncated = names.length > 0 && names.length < count;
    return [...names, ...(isTruncated ? ['…'] : [])].join(t('common.listSeparator'));
  }

  return (
    <>
      <SectionTitle title={t('offboarding.holdings')} />
      <RowGroup>
        {holdings.map((holding) => (
          <ListRow
            key={holding.kind}
            leading={<IconTile {...TILES[holding.kind]} size={36} />}
            title={t(`offboarding.kinds.${holding.kind}`)}
            subtitle={describeHolding(holding)}
            subtitleLineCount={UNLIMITED_LINE_COUNT}
            value={formatNumber(holding.count)}
          />
        ))}
      </RowGroup>
    </>
  );
}
