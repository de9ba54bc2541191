import type { ReactElement } from 'react';
import { Share, StyleSheet } from 'react-native';
import { useCopyText } from '@/app/hooks/useCopyText';
import { useOpenLink } from '@/app/hooks/useOpenLink';
import { Button } from '@/src/components/Button';
import { Card } from '@/src/components/Card';
import { Row } from '@/src/components/Layout';
import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import { QrCode } from '@/src/components/QrCode';
import { Screen } from '@/src/components/screen/Screen';
import { ScrollContent } from '@/src/components/screen/ScrollContent';
import { Notice } from '@/src/components/states/Notice';
import { QueryView } from '@/src/components/states/QueryView';
import { Typography } from '@/src/components/Typography';
import { SPACING } from '@/src/constants/theme';
import { useWebsite } from '@/src/features/website/website';
import { useTranslation } from '@/src/i18n';
import { useSetPublished } from './useSetPublished';

export function WebsiteLinkScreen(): ReactElement {
  const { t } = useTranslation();
  const { runAction } = useFeedback();
  const copyText = useCopyText();
  const openLink = useOpenLink();
  const query = useWebsite();
  const setPublished = useSetPublished();
  const { data: website } = query;

  const publishAction = website && {
    label: t('website.link.publish'),
    onPress: () => setPublished(website, true),
  };
  const shareButton = website && (
    <Button
      icon="share-outline"
      label={t('website.link.share')}
      onPress={() => runAction(() => Share.share({ message: website.url }))}
    />
  );
  return (
    <Screen title={t('website.link.title')} footer={shareButton}>
      <QueryView query={query}>
        {({ title, slug, url, published }) => (
          <ScrollContent>
            {!published && (
              <Notice tone="warning" text={t('website.link.unpublished')} action={publishAction} />
            )}
            {!url.endsWith(`/${slug}`) && (
              <Notice tone="warning" text={t('website.link.unsentSlug')} />
            )}
            <Card style={styles.card}>
              <Typography variant="title" isCentered>
                {title}
              </Typography>
              <QrCode text={url} label={t('website.link.qrCode')} />
              <Typography
                selectable
                variant="secondary"
                color="secondaryText"
                isCentered
                style={styles.url}
              >
                {url}
              </Typography>
            </Card>
            <Row canWrap>
              <Button
                isFlexible
                variant="surface"
                icon="copy-outline"
                label={t('website.link.copy')}
                onPress={() => copyText(url)}
              />
              <Button
                isFlexible
                variant="surface"
                icon="open-outline"
                label={t('website.link.open')}
                onPress={() => openLink(url)}
              />
            </Row>
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: SPACING.xl },
  url: { alignSelf: 'stretch' },
});
