import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '@/src/components/Layout';
import { ScrollContent } from '@/src/components/screen/ScrollContent';
import { Typography } from '@/src/components/Typography';
import { SPACING } from '@/src/constants/theme';
import { useTranslation } from '@/src/i18n';
import type { Attachment } from '@/src/services/api/generated';
import { FileTypeIcon } from '../FileTypeIcon';

interface FileDetailsProps {
  attachment: Attachment;
  /** Says why the content is not shown. */
  reason: string;
}

export function FileDetails({ attachment, reason }: FileDetailsProps): ReactElement {
  const { t, formatFileSize } = useTranslation();
  const extension = /.\.(\w{1,8})$/.exec(attachment.name)?.[1]?.toUpperCase();
  const typeName = extension ? t('media.preview.fileType', { extension }) : t('media.file');

  return (
    <ScrollContent>
      <Column gap="md" style={styles.details}>
        <FileTypeIcon fileName={attachment.name} size={96} />
        <Typography variant="title" isCentered numberOfLines={4}>
          {attachment.name}
        </Typography>
        <Typography weight="medium" color="secondaryText">
          {typeName} · {formatFileSize(attachment.size)}
        </Typography>
        <Typography variant="secondary" color="secondaryText" isCentered>
          {reason}
        </Typography>
      </Column>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  details: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.lg },
});
