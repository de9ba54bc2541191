import type { ReactElement } from 'react';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { RowGroup, SectionTitle } from '@/src/components/Card';
import { SwitchRow } from '@/src/components/form/SwitchField';
import { IconTile } from '@/src/components/IconTile';
import { ListRow } from '@/src/components/ListRow';
import { Screen } from '@/src/components/screen/Screen';
import { ScrollContent } from '@/src/components/screen/ScrollContent';
import { QueryView } from '@/src/components/states/QueryView';
import { useBoardActivityTexts } from '@/src/features/community/boardActivity';
import { useWebsite } from '@/src/features/website/website';
import { useTranslation } from '@/src/i18n';
import { SectionList } from './components/SectionList';
import { WebsiteCard } from './components/WebsiteCard';
import { useSetPublished } from './useSetPublished';

export function PromotionScreen({ navigation }: RootStackScreenProps<'Promotion'>): ReactElement {
  const { t } = useTranslation();
  const setPublished = useSetPublished();
  const query = useWebsite();
  const activityTexts = useBoardActivityTexts();

  return (
    <Screen title={t('website.promotion')}>
      <QueryView query={query}>
        {(website) => (
          <ScrollContent onRefresh={query.refetch}>
            <WebsiteCard website={website} />
            <RowGroup>
              <SwitchRow
                leading={<IconTile icon="globe-outline" color="green" size={36} />}
                title={t('website.publish.label')}
                subtitle={t(
                  website.published ? 'website.publish.onHint' : 'website.publish.offHint',
                )}
                value={website.published}
                onChange={(published) => setPublished(website, published)}
              />
              <ListRow
                hasChevron
                leading={<IconTile icon="color-palette" color="magenta" size={36} />}
                title={t('website.details.title')}
                subtitle={t('website.details.subtitle')}
                onPress={() => navigation.navigate('WebsiteDetails', { website })}
              />
              <ListRow
                hasChevron
                leading={<IconTile icon="chatbubbles" color="indigo" size={36} />}
                title={t('community.title')}
                subtitle={activityTexts.join(' · ') || t('community.caption')}
                onPress={() => navigation.navigate('CommunityBoard')}
              />
            </RowGroup>
            <SectionTitle title={t('website.sections.title')} />
            <SectionList website={website} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
