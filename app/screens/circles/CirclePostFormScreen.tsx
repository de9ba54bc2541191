import type { ReactElement } from 'react';
import { object } from 'yup';
import { AttachmentField } from '@/app/components/media/AttachmentField';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { CountedTextField } from '@/src/components/form/CountedTextField';
import { FormScreen } from '@/src/components/form/FormScreen';
import { useForm } from '@/src/components/form/useForm';
import { createTextSchema } from '@/src/components/form/validation';
import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import {
  createPost,
  MAX_POST_IMAGE_COUNT,
  MAX_POST_LENGTH,
  updatePost,
} from '@/src/features/circles/postWrites';
import { useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { useTranslation } from '@/src/i18n';
import type { Attachment } from '@/src/services/api/generated';
import { useAppDispatch } from '@/src/store/hooks';

/** A post stores only the urls of its photos. `AttachmentField` needs no real size or dimensions. */
function toPhotoAttachment(url: string, name: string): Attachment {
  return { id: url, url, name, mime: 'image/jpeg', size: 0, width: 0, height: 0, isPhoto: true };
}

export function CirclePostFormScreen({
  navigation,
  route,
}: RootStackScreenProps<'CirclePostForm'>): ReactElement {
  const { post, initialText = '' } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showToast } = useFeedback();
  const org = useCurrentOrg();

  const form = useForm<{ text: string; photos: Attachment[] }>({
    initialValues: {
      text: post?.text ?? initialText,
      photos: post?.imageUrls.map((url) => toPhotoAttachment(url, `${t('media.photo')}.jpg`)) ?? [],
    },
    validationSchema: object({
      text: createTextSchema(t, MAX_POST_LENGTH).when('photos', {
        is: (photos: Attachment[]) => photos.length === 0,
        then: (schema) => schema.required(t('circles.errors.post_empty')),
      }),
    }),
    async onSubmit(values) {
      const content = { text: values.text.trim(), imageUrls: values.photos.map(({ url }) => url) };
      const outcome = await dispatch(
        post ? updatePost(post, content) : createPost(org.id, content),
      );
      showToast(t(!post && outcome === 'sent' ? 'circles.posted' : `common.saved.${outcome}`));
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      title={t(post ? 'circles.edit' : 'circles.create')}
      subtitle={org.name}
      form={form}
      submitLabel={t(post ? 'common.save' : 'circles.form.submit')}
    >
      <CountedTextField
        name="text"
        label={t('circles.form.text')}
        placeholder={t('circles.form.placeholder')}
        maxLength={MAX_POST_LENGTH}
        describeExcess={(count) => t('circles.form.tooLong', { count })}
      />
      <AttachmentField
        name="photos"
        label={t('circles.form.photos')}
        hint={t('circles.form.photosHint', { max: MAX_POST_IMAGE_COUNT })}
        maxCount={MAX_POST_IMAGE_COUNT}
        isPhotoOnly
      />
    </FormScreen>
  );
}
