import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SyncTag } from '@/app/components/SyncTag';
import { useRootNavigation } from '@/app/navigation/useRootNavigation';
import { Button } from '@/src/components/Button';
import { Card } from '@/src/components/Card';
import { Icon } from '@/src/components/Icon';
import { Column, Row } from '@/src/components/Layout';
import { MediaImage } from '@/src/components/MediaImage';
import { Tag } from '@/src/components/Tag';
import { Typography } from '@/src/components/Typography';
import { RADII, SPACING } from '@/src/constants/theme';
import type { PendingRecord } from '@/src/features/outbox/pendingChanges';
import { formatServerAddress } from '@/src/features/session/serverAddress';
import { createThemedStyles } from '@/src/hooks/useTheme';
import { useTranslation } from '@/src/i18n';
import type { Website } from '@/src/services/api/generated';

const LOGO_SIZE = 64;

export function WebsiteCard({ website }: { website: PendingRecord<Website> }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useRootNavigation();

  return (
    <Card>
      <View style={[styles.banner, { backgroundColor: website.accentColor }]}>
        <View style={styles.circle} />
      </View>
      <Row style={styles.logoRow}>
        <View style={styles.logo}>
          {website.logoUrl ? (
            <MediaImage
              url={website.logoUrl}
              contentFit="contain"
              style={StyleSheet.absoluteFill}
            />
          ) : (
            <Icon name="globe-outline" size={30} color="link" />
          )}
        </View>
        <Row isFlexible canWrap style={styles.tags}>
          <SyncTag entry={website.outboxEntry} />
          <Tag
            tone={website.published ? 'success' : 'neutral'}
            label={t(website.published ? 'website.live' : 'website.unpublished')}
          />
        </Row>
      </Row>
      <Column>
        <Typography variant="title" numberOfLines={2}>
          {website.title}
        </Typography>
        <Typography
          variant="secondary"
          color="secondaryText"
          numberOfLines={1}
          ellipsizeMode="middle"
        >
          {formatServerAddress(website.url)}
        </Typography>
      </Column>
      <Row canWrap>
        <Button
          isFlexible
          variant="tinted"
          icon="eye-outline"
          label={t('website.preview.title')}
          onPress={() => navigation.navigate('WebsitePreview')}
        />
        <Button
          isFlexible
          variant="tinted"
          icon="qr-code-outline"
          label={t('common.share')}
          onPress={() => navigation.navigate('WebsiteLink')}
        />
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: { position: 'absolute', top: 0, start: 0, end: 0, height: LOGO_SIZE, overflow: 'hidden' },
  circle: {
    alignSelf: 'flex-end',
    width: 150,
    height: 150,
    marginTop: -SPACING.xl,
    marginEnd: -SPACING.xl,
    borderRadius: RADII.pill,
    backgroundColor: colors.highlight,
  },
  logoRow: { alignItems: 'flex-start', marginTop: SPACING.lg },
  tags: { justifyContent: 'flex-end', marginTop: LOGO_SIZE / 2 + 10 },
  logo: {
    width: LOGO_SIZE,
    height: LOGO_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderColor: colors.surface,
    borderRadius: RADII.card,
    overflow: 'hidden',
    backgroundColor: colors.linkTint,
  },
}));
