import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useRootNavigation } from '@/app/navigation/useRootNavigation';
import { Touchable } from '@/src/components/Touchable';
import { Typography } from '@/src/components/Typography';
import { SPACING } from '@/src/constants/theme';
import { formatServerAddress } from '@/src/features/session/serverAddress';
import { useServices } from '@/src/hooks/useServices';
import { useTranslation } from '@/src/i18n';

export function ServerLink(): ReactElement {
  const navigation = useRootNavigation();
  const { t } = useTranslation();
  const server = formatServerAddress(useServices().session.serverUrl);

  return (
    <Touchable onPress={() => navigation.navigate('ServerAddress')} style={styles.link}>
      <Typography variant="secondary" color="secondaryText" isCentered>
        {`${t('auth.server.current', { server })} · `}
        <Typography variant="secondary" weight="semibold" color="link">
          {t('common.change')}
        </Typography>
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({ link: { paddingVertical: SPACING.md } });
