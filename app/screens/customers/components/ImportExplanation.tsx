import type { ReactElement } from 'react';
import { RowGroup } from '@/src/components/Card';
import { IconTile } from '@/src/components/IconTile';
import { Introduction } from '@/src/components/Introduction';
import { ListRow, UNLIMITED_LINE_COUNT } from '@/src/components/ListRow';
import { ScrollContent } from '@/src/components/screen/ScrollContent';
import { useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { useTranslation } from '@/src/i18n';

const TOPICS = [
  { key: 'choice', icon: 'checkmark-circle' },
  { key: 'sharing', icon: 'shield-checkmark' },
  { key: 'duplicates', icon: 'copy' },
] as const;

export function ImportExplanation(): ReactElement {
  const { t } = useTranslation();
  const org = useCurrentOrg();
  return (
    <ScrollContent>
      <Introduction
        icon="people"
        title={t('customers.import.intro.title')}
        hint={t('customers.import.intro.hint')}
      />
      <RowGroup>
        {TOPICS.map(({ key, icon }) => (
          <ListRow
            key={key}
            leading={<IconTile icon={icon} size={40} />}
            title={t(`customers.import.intro.${key}.title`)}
            subtitle={t(`customers.import.intro.${key}.hint`, { org: org.name })}
            subtitleLineCount={UNLIMITED_LINE_COUNT}
          />
        ))}
      </RowGroup>
    </ScrollContent>
  );
}
