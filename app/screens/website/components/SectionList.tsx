import type { ReactElement } from 'react';
import { useWriteActions } from '@/app/hooks/useWriteActions';
import { useRootNavigation } from '@/app/navigation/useRootNavigation';
import { RowGroup } from '@/src/components/Card';
import { ListRow } from '@/src/components/ListRow';
import { OrderMenuButton } from '@/src/components/OrderMenuButton';
import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import { updateWebsite } from '@/src/features/website/website';
import { MAX_SECTION_COUNT } from '@/src/features/website/websiteRules';
import { useTranslation } from '@/src/i18n';
import type { Website } from '@/src/services/api/generated';
import { useAppDispatch } from '@/src/store/hooks';

export function SectionList({ website }: { website: Website }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const dispatch = useAppDispatch();
  const { runAction } = useFeedback();
  const { confirmDeletion } = useWriteActions();
  const sectionCount = website.sections.length;

  return (
    <RowGroup>
      {website.sections.map(({ id, heading }, index) => (
        <ListRow
          key={id}
          icon="document-text-outline"
          title={heading}
          onPress={() => navigation.navigate('WebsiteSectionForm', { website, sectionId: id })}
          action={
            <OrderMenuButton
              itemName={heading}
              items={website.sections}
              index={index}
              onChange={(sections) =>
                runAction(() => dispatch(updateWebsite(website, { sections })))
              }
              onRemove={(sections) =>
                confirmDeletion({
                  title: t('common.deleteTitle', { name: heading }),
                  message: t('website.sections.removalMessage'),
                  deletion: updateWebsite(website, { sections }),
                })
              }
            />
          }
        />
      ))}
      {sectionCount < MAX_SECTION_COUNT && (
        <ListRow
          icon="add-circle"
          title={t('website.sections.add')}
          subtitle={sectionCount === 0 ? t('website.sections.emptyHint') : null}
          subtitleLineCount={3}
          onPress={() => navigation.navigate('WebsiteSectionForm', { website })}
        />
      )}
    </RowGroup>
  );
}
