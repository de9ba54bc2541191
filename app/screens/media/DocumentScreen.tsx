import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FileTypeIcon } from '@/app/components/media/FileTypeIcon';
import { useShareFile } from '@/app/hooks/useShareFile';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { Button } from '@/src/components/Button';
import { Column } from '@/src/components/Layout';
import { Screen } from '@/src/components/screen/Screen';
import { Typography } from '@/src/components/Typography';
import { SPACING } from '@/src/constants/theme';
import { useTranslation } from '@/src/i18n';

export function DocumentScreen({ route }: RootStackScreenProps<'Document'>): ReactElement {
  const { attachment } = route.params;
  const { t, formatFileSize } = useTranslation();
  const { isSharing, shareFile } = useShareFile();

  return (
    <Screen
      title={t('media.file')}
      footer={
        <Button
          icon="share-outline"
          label={t('media.openIn')}
          isLoading={isSharing}
          onPress={() => shareFile(attachment)}
        />
      }
    >
      <Column isFlexible gap="md" style={styles.details}>
        <FileTypeIcon fileName={attachment.name} size={96} />
        <Typography variant="title" isCentered numberOfLines={4}>
          {attachment.name}
        </Typography>
        <Typography color="secondaryText">{formatFileSize(attachment.size)}</Typography>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  details: { alignItems: 'center', justifyContent: 'center', padding: SPACING.xl },
});
