import type { ReactElement } from 'react';
import { object } from 'yup';
import { MarkdownField } from '@/app/components/markdown/MarkdownField';
import { PhotoField } from '@/app/components/media/PhotoField';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { FormScreen } from '@/src/components/form/FormScreen';
import { SwitchField } from '@/src/components/form/SwitchField';
import { TextField } from '@/src/components/form/TextField';
import { useForm } from '@/src/components/form/useForm';
import { createTextSchema } from '@/src/components/form/validation';
import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import { MAX_ARTICLE_LENGTH } from '@/src/features/news/articles';
import { createArticle, updateArticle } from '@/src/features/news/articleWrites';
import { useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { useTranslation, type TranslationKey } from '@/src/i18n';
import { useAppDispatch } from '@/src/store/hooks';
import { pickChangedFields } from '@/src/utils/changedFields';

function getSubmitLabelKey(wasPublished: boolean, isPublished: boolean): TranslationKey {
  if (wasPublished) return 'common.save';
  return isPublished ? 'news.publish' : 'news.saveDraft';
}

export function ArticleFormScreen({
  navigation,
  route,
}: RootStackScreenProps<'ArticleForm'>): ReactElement {
  const { article } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showToast } = useFeedback();
  const org = useCurrentOrg();
  const wasPublished = Boolean(article?.publishedAt);
  const initialValues = {
    title: article?.title ?? '',
    bodyMarkdown: article?.bodyMarkdown ?? '',
    coverUrl: article?.coverUrl ?? null,
    isPublished: !article || wasPublished,
    notifiesMembers: true,
  };

  const form = useForm({
    initialValues,
    validationSchema: object({
      title: createTextSchema(t).required(t('news.form.titleRequired')),
      bodyMarkdown: createTextSchema(t, MAX_ARTICLE_LENGTH).when('isPublished', {
        is: true,
        then: (schema) => schema.required(t('news.form.bodyRequired')),
      }),
    }),
    async onSubmit(values) {
      const changes = {
        ...pickChangedFields(initialValues, values),
        notifiesMembers: values.notifiesMembers,
      };
      const outcome = await dispatch(
        article ? updateArticle(article, changes) : createArticle(org.id, values),
      );
      showToast(t(values.isPublished ? `common.saved.${outcome}` : 'news.draftSaved'));
      navigation.goBack();
    },
  });
  const { isPublished } = form.values;

  return (
    <FormScreen
      title={t(article ? 'news.edit' : 'news.create')}
      form={form}
      submitLabel={t(getSubmitLabelKey(wasPublished, isPublished))}
    >
      <TextField name="title" label={t('news.form.title')} />
      <MarkdownField name="bodyMarkdown" label={t('news.form.body')} />
      <PhotoField name="coverUrl" label={t('news.cover')} />
      {!wasPublished && (
        <SwitchField
          name="isPublished"
          label={t('news.form.publishNow')}
          hint={t('news.form.publishNowHint')}
        />
      )}
      {!wasPublished && isPublished && (
        <SwitchField name="notifiesMembers" label={t('news.form.notifyMembers')} />
      )}
    </FormScreen>
  );
}
