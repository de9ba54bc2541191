import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useOpenLink } from '@/app/hooks/useOpenLink';
import { Notice } from '@/src/components/states/Notice';
import { RADII, SPACING } from '@/src/constants/theme';
import { buildDocumentHtml } from '@/src/features/preview/documentHtml';
import { getPreviewFormat } from '@/src/features/preview/previewFormat';
import { useInlineImages } from '@/src/features/preview/useInlineImages';
import { useServices } from '@/src/hooks/useServices';
import { createThemedStyles, useThemeColors } from '@/src/hooks/useTheme';
import { useTranslation } from '@/src/i18n';
import type { Attachment, TextContent } from '@/src/services/api/generated';
import { FileDetails } from './FileDetails';

interface TextPreviewProps {
  attachment: Attachment;
  content: TextContent;
}

export function TextPreview({ attachment, content }: TextPreviewProps): ReactElement {
  const { status, text } = content;
  const styles = useStyles();
  const colors = useThemeColors();
  const { t } = useTranslation();
  const { WebView } = useServices().device;
  const openLink = useOpenLink();
  const format = getPreviewFormat(attachment) === 'markdown' ? 'markdown' : 'text';
  const inlineImages = useInlineImages(format === 'markdown' ? text : '');
  const source = useMemo(
    () => ({ html: buildDocumentHtml(text, { format, colors, inlineImages }) }),
    [text, format, colors, inlineImages],
  );

  if (status === 'not_utf8') {
    return <FileDetails attachment={attachment} reason={t('media.errors.text_not_utf8')} />;
  }
  if (text === '') return <FileDetails attachment={attachment} reason={t('media.preview.empty')} />;
  return (
    <>
      {status === 'too_large' && (
        <Notice isBanner tone="info" text={t('media.preview.truncated')} />
      )}
      <View style={styles.card}>
        <WebView source={source} label={attachment.name} onLinkPress={openLink} />
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flex: 1,
    marginHorizontal: SPACING.lg,
    marginVertical: SPACING.md,
    overflow: 'hidden',
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
}));
