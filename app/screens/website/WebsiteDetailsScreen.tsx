import type { ReactElement } from 'react';
import { object, string } from 'yup';
import { PhotoField } from '@/app/components/media/PhotoField';
import { useWriteActions } from '@/app/hooks/useWriteActions';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { FormScreen } from '@/src/components/form/FormScreen';
import { SelectField } from '@/src/components/form/SelectField';
import { TextField } from '@/src/components/form/TextField';
import { useForm } from '@/src/components/form/useForm';
import { createTextSchema } from '@/src/components/form/validation';
import { TILE_COLORS } from '@/src/constants/theme';
import { updateWebsite } from '@/src/features/website/website';
import {
  COLOR_PATTERN,
  MAX_INTRO_LENGTH,
  normalizeSlug,
  SLUG_PATTERN,
} from '@/src/features/website/websiteRules';
import { useTranslation } from '@/src/i18n';
import type { Language } from '@/src/services/api/generated';
import { pickChangedFields } from '@/src/utils/changedFields';
import { ColorField } from './components/ColorField';
import { SlugField } from './components/SlugField';

const LANGUAGES: Language[] = ['en', 'zh'];

export function WebsiteDetailsScreen({
  route,
}: RootStackScreenProps<'WebsiteDetails'>): ReactElement {
  const { website } = route.params;
  const { t } = useTranslation();
  const { saveAndClose } = useWriteActions();
  const { title, intro, logoUrl, accentColor, slug, language } = website;

  const form = useForm({
    initialValues: { title, intro, logoUrl, accentColor, slug, language },
    validationSchema: object({
      title: createTextSchema(t).required(t('website.details.titleRequired')),
      intro: createTextSchema(t, MAX_INTRO_LENGTH),
      accentColor: string()
        .ensure()
        .matches(COLOR_PATTERN, t('website.color.invalid', { example: TILE_COLORS.blue })),
      slug: string().ensure().trim().matches(SLUG_PATTERN, t('website.slug.invalid')),
    }),
    onSubmit(values) {
      const details = { ...values, slug: normalizeSlug(values.slug) };
      return saveAndClose(updateWebsite(website, pickChangedFields(website, details)));
    },
  });

  return (
    <FormScreen title={t('website.details.title')} form={form} submitLabel={t('common.save')}>
      <TextField name="title" label={t('website.details.siteTitle')} autoCapitalize="words" />
      <SlugField name="slug" label={t('website.slug.label')} website={website} />
      <TextField
        multiline
        name="intro"
        label={t('website.details.intro')}
        placeholder={t('website.details.introPlaceholder')}
      />
      <PhotoField isLogo name="logoUrl" label={t('website.details.logo')} />
      <ColorField name="accentColor" label={t('website.color.label')} />
      <SelectField
        name="language"
        icon="language-outline"
        label={t('website.details.language')}
        hint={t('website.details.languageHint')}
        options={LANGUAGES.map((value) => ({ value, label: t(`settings.choices.${value}`) }))}
      />
    </FormScreen>
  );
}
