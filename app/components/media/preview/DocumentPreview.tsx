import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { isImage, useOpenAttachment } from '@/app/hooks/useOpenAttachment';
import { MediaImage } from '@/src/components/MediaImage';
import { QueryView } from '@/src/components/states/QueryView';
import { Touchable } from '@/src/components/Touchable';
import { useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { getPreviewFormat } from '@/src/features/preview/previewFormat';
import { useServices } from '@/src/hooks/useServices';
import { useTranslation } from '@/src/i18n';
import {
  useGetFileTextQuery,
  type Attachment,
  type TextContent,
} from '@/src/services/api/generated';
import { useAppSelector } from '@/src/store/hooks';
import { FileDetails } from './FileDetails';
import { PdfPreview } from './PdfPreview';
import { TextPreview } from './TextPreview';

function ImagePreview({ attachment }: { attachment: Attachment }): ReactElement {
  const { t } = useTranslation();
  const openAttachment = useOpenAttachment();
  return (
    <Touchable
      aria-label={t('media.preview.enlarge')}
      onPress={() => openAttachment(attachment)}
      style={styles.image}
    >
      <MediaImage isFullSize url={attachment.url} contentFit="contain" style={styles.image} />
    </Touchable>
  );
}

function UploadedTextPreview({ attachment }: { attachment: Attachment }): ReactElement {
  const query = useGetFileTextQuery({ orgId: useCurrentOrg().id, mediaId: attachment.id });
  return (
    <QueryView query={query}>
      {(content) => <TextPreview attachment={attachment} content={content} />}
    </QueryView>
  );
}

interface DocumentPreviewProps {
  attachment: Attachment;
  /** Text that the caller already has, such as an unsent edit. It replaces the upload's. */
  content?: TextContent | null;
}

/** The one previewer: an image, a PDF, text or Markdown, or else the file's details. */
export function DocumentPreview({ attachment, content }: DocumentPreviewProps): ReactElement {
  const { t } = useTranslation();
  const { stagedFiles } = useServices();
  // Read in a selector, because the end of an upload changes the store.
  const isStaged = useAppSelector(() => stagedFiles.findLocalUri(attachment.url) !== undefined);
  const format = getPreviewFormat(attachment);

  if (isImage(attachment)) return <ImagePreview attachment={attachment} />;
  if (content) return <TextPreview attachment={attachment} content={content} />;
  if (isStaged) return <FileDetails attachment={attachment} reason={t('media.notUploaded')} />;
  if (format === 'pdf') return <PdfPreview key={attachment.id} attachment={attachment} />;
  if (format) return <UploadedTextPreview attachment={attachment} />;
  return <FileDetails attachment={attachment} reason={t('media.preview.unsupported')} />;
}

const styles = StyleSheet.create({ image: { flex: 1 } });
