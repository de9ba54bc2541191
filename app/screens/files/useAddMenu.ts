import { useMediaPicker } from '@/app/hooks/useMediaPicker';
import { useRootNavigation } from '@/app/navigation/useRootNavigation';
import { addUploadedFile } from '@/src/features/files/treeWrites';
import { useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { useTranslation } from '@/src/i18n';
import { useAppDispatch } from '@/src/store/hooks';

const MAX_PICKED_FILE_COUNT = 30;

/** Returns a function that offers to upload files to `parentId`, or to create an item there. */
export function useAddMenu(parentId: string | null): () => void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const showMediaPicker = useMediaPicker();
  const location = { orgId: useCurrentOrg().id, parentId };

  return () =>
    showMediaPicker({
      maxCount: MAX_PICKED_FILE_COUNT,
      onPick: (attachments) =>
        Promise.all(
          attachments.map((attachment) => dispatch(addUploadedFile(location, attachment))),
        ),
      extraActions: [
        {
          label: t('files.add.folder'),
          icon: 'folder',
          color: 'teal',
          onPress: () => navigation.navigate('FileName', { location }),
        },
        {
          label: t('files.add.markdown'),
          icon: 'logo-markdown',
          color: 'indigo',
          onPress: () => navigation.navigate('NewTextFile', { location, format: 'markdown' }),
        },
        {
          label: t('files.add.text'),
          icon: 'document-text',
          color: 'steel',
          onPress: () => navigation.navigate('NewTextFile', { location, format: 'text' }),
        },
      ],
    });
}
