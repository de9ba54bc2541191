import type { ReactElement } from 'react';
import { DocumentPreview } from '@/app/components/media/preview/DocumentPreview';
import { OpenInButton } from '@/app/components/media/preview/OpenInButton';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { Screen } from '@/src/components/screen/Screen';
import { useTranslation } from '@/src/i18n';

export function DocumentScreen({ route }: RootStackScreenProps<'Document'>): ReactElement {
  const { attachment } = route.params;
  const { formatFileSize } = useTranslation();

  return (
    <Screen
      title={attachment.name}
      subtitle={formatFileSize(attachment.size)}
      footer={<OpenInButton attachment={attachment} />}
    >
      <DocumentPreview attachment={attachment} />
    </Screen>
  );
}
