import type { ReactElement } from 'react';
import { OrgLogo } from '@/app/screens/orgs/components/OrgLogo';
import { RowGroup, SectionTitle } from '@/src/components/Card';
import { IconTile } from '@/src/components/IconTile';
import { ListRow, UNLIMITED_LINE_COUNT } from '@/src/components/ListRow';
import { ScrollContent } from '@/src/components/screen/ScrollContent';
import { Notice } from '@/src/components/states/Notice';
import { usePendingLink } from '@/src/features/links/usePendingLink';
import { useTranslation } from '@/src/i18n';
import type { AccountDeletionPlan } from '@/src/services/api/generated';

export function DeletionSummary({ plan }: { plan: AccountDeletionPlan }): ReactElement {
  const { t } = useTranslation();
  const { openLink } = usePendingLink();
  const { orgsToTransfer, orgsToDelete } = plan;

  return (
    <ScrollContent>
      <Notice tone="danger" text={t('account.deletion.warning')} />
      {orgsToTransfer.length > 0 && (
        <>
          <SectionTitle title={t('account.deletion.transferFirst')} />
          <RowGroup>
            {orgsToTransfer.map((org) => (
              <ListRow
                key={org.id}
                leading={<OrgLogo type={org.type} logoUrl={org.logoUrl} />}
                title={org.name}
                subtitle={t('orgs.transfer.action')}
                hasChevron
                onPress={() => openLink(`/orgs/${org.id}/setup`)}
              />
            ))}
          </RowGroup>
        </>
      )}
      <SectionTitle title={t('account.deletion.outcome')} />
      <RowGroup>
        <ListRow
          leading={<IconTile icon="trash" color="red" />}
          title={t('account.deletion.erased.title')}
          subtitle={t('account.deletion.erased.hint')}
          subtitleLineCount={UNLIMITED_LINE_COUNT}
        />
        {orgsToDelete.map((org) => (
          <ListRow
            key={org.id}
            leading={<OrgLogo type={org.type} logoUrl={org.logoUrl} />}
            title={org.name}
            subtitle={t('account.deletion.orgDeleted')}
            subtitleLineCount={UNLIMITED_LINE_COUNT}
          />
        ))}
        <ListRow
          leading={<IconTile icon="archive" color="blue" />}
          title={t('account.deletion.kept.title')}
          subtitle={t('account.deletion.kept.hint')}
          subtitleLineCount={UNLIMITED_LINE_COUNT}
        />
      </RowGroup>
    </ScrollContent>
  );
}
