import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Widgets } from '@/app/components/Contributions';
import { SyncBanner } from '@/app/components/SyncBanner';
import { AttentionDot } from '@/src/components/Badge';
import { Icon } from '@/src/components/Icon';
import { Column } from '@/src/components/Layout';
import { MediaImage } from '@/src/components/MediaImage';
import { ContentAccessContext, useContentAccessState } from '@/src/components/screen/contentAccess';
import { HeaderPanel } from '@/src/components/screen/HeaderPanel';
import { Touchable } from '@/src/components/Touchable';
import { Typography } from '@/src/components/Typography';
import { MAX_BAR_FONT_SCALE, SPACING } from '@/src/constants/theme';
import { selectUnreadCounts } from '@/src/features/chat/useConversations';
import { useOwnInvitations } from '@/src/features/invitations/useOwnInvitations';
import { usePendingOrg } from '@/src/features/orgs/orgDetails';
import { createThemedStyles } from '@/src/hooks/useTheme';
import { useTranslation } from '@/src/i18n';
import { useAppSelector } from '@/src/store/hooks';
import { OrgSwitcherSheet } from './OrgSwitcherSheet';

interface TabScreenProps {
  headerContent?: ReactNode;
  children: ReactNode;
}

/** The frame of a bottom tab: the org switcher and the header buttons above its content. */
export function TabScreen({ headerContent, children }: TabScreenProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const org = usePendingOrg();
  const contentAccess = useContentAccessState();
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);
  const hasInvitation = useOwnInvitations().length > 0;
  const hasUnreadElsewhere = useAppSelector((state) =>
    Object.entries(selectUnreadCounts(state)).some(
      ([orgId, count]) => orgId !== org.id && count > 0,
    ),
  );

  return (
    <Column isFlexible>
      <HeaderPanel>
        <View style={styles.bar}>
          <Touchable
            aria-label={t('orgs.switcher.label', { org: org.name })}
            onPress={() => setIsSwitcherOpen(true)}
            style={styles.switcher}
          >
            <View style={styles.monogram}>
              <Typography allowFontScaling={false} weight="bold" color="link">
                {Array.from(org.name)[0]?.toUpperCase()}
              </Typography>
              {org.logoUrl ? <MediaImage url={org.logoUrl} style={styles.logo} /> : null}
              {(hasUnreadElsewhere || hasInvitation) && <AttentionDot style={styles.dot} />}
            </View>
            <Typography
              variant="title"
              color="onPrimary"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              style={styles.name}
            >
              {org.name}
            </Typography>
            <Icon name="chevron-down" size={16} color="onPrimary" />
          </Touchable>
          <Widgets slot="headerButtons" />
        </View>
        {headerContent}
      </HeaderPanel>
      <SyncBanner />
      <ContentAccessContext value={contentAccess}>
        <Column isFlexible>{children}</Column>
      </ContentAccessContext>
      <OrgSwitcherSheet isVisible={isSwitcherOpen} onClose={() => setIsSwitcherOpen(false)} />
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { flexDirection: 'row', alignItems: 'center', paddingBottom: 2 },
  switcher: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, padding: SPACING.xs },
  monogram: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    backgroundColor: colors.headerButton,
  },
  logo: { position: 'absolute', width: '100%', height: '100%', borderRadius: 10 },
  dot: { position: 'absolute', top: -2, end: -2 },
  name: { flexShrink: 1 },
}));
