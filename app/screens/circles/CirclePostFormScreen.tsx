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
  updatePostText,
} from '@/src/features/circles/postWrites';
import { useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { useTranslation } from '@/src/i18n';
import type { Attachment } from '@/src/services/api/generated';
import { useAppDispatch } from '@/src/store/hooks';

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
    initialValues: { text: post?.text ?? initialText, photos: [] },
    validationSchema: object({
      text: createTextSchema(t, MAX_POST_LENGTH).when('photos', {
        is: (photos: Attachment[]) => (post?.imageUrls ?? photos).length === 0,
        then: (schema) => schema.required(t('circles.errors.post_empty')),
      }),
    }),
    async onSubmit(values) {
      const text = values.text.trim();
      const imageUrls = values.photos.map((photo) => photo.url);
      const outcome = await dispatch(
        post ? updatePostText(post, text) : createPost(org.id, { text, imageUrls }),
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
      {!post && (
        <AttachmentField
          name="photos"
          label={t('circles.form.photos')}
          hint={t('circles.form.photosHint', { max: MAX_POST_IMAGE_COUNT })}
          maxCount={MAX_POST_IMAGE_COUNT}
          isPhotoOnly
        />
      )}
    </FormScreen>
  );
}
