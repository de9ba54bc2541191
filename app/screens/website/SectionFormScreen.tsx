import { useState, type ReactElement } from 'react';
import { object } from 'yup';
import { MarkdownField } from '@/app/components/markdown/MarkdownField';
import { useWriteActions } from '@/app/hooks/useWriteActions';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { FormScreen } from '@/src/components/form/FormScreen';
import { TextField } from '@/src/components/form/TextField';
import { useForm } from '@/src/components/form/useForm';
import { createTextSchema } from '@/src/components/form/validation';
import { saveSection, useWebsite } from '@/src/features/website/website';
import { getMaxBodyLength } from '@/src/features/website/websiteRules';
import { useTranslation } from '@/src/i18n';
import { generateId } from '@/src/utils/ids';

export function SectionFormScreen({
  route: { params },
}: RootStackScreenProps<'WebsiteSectionForm'>): ReactElement {
  const { t } = useTranslation();
  const { saveAndClose } = useWriteActions();
  // A save sends every section, so it must include what other admins changed meanwhile.
  const { data: website = params.website } = useWebsite();
  const [id] = useState(() => params.sectionId ?? generateId());
  const section = params.website.sections.find((candidate) => candidate.id === id);

  const form = useForm({
    initialValues: { heading: section?.heading ?? '', bodyMarkdown: section?.bodyMarkdown ?? '' },
    validationSchema: object({
      heading: createTextSchema(t).required(t('website.sections.headingRequired')),
      bodyMarkdown: createTextSchema(t, getMaxBodyLength(website.sections, id)),
    }),
    onSubmit: ({ heading, bodyMarkdown }) =>
      saveAndClose(
        saveSection(website, { id, heading: heading.trim(), bodyMarkdown: bodyMarkdown.trim() }),
      ),
  });

  return (
    <FormScreen
      title={t(section ? 'website.sections.edit' : 'website.sections.new')}
      form={form}
      submitLabel={t('common.save')}
    >
      <TextField
        name="heading"
        label={t('website.sections.heading')}
        placeholder={t('website.sections.headingPlaceholder')}
      />
      <MarkdownField
        name="bodyMarkdown"
        label={t('website.sections.body')}
        hint={website.published ? t('website.sections.liveHint') : undefined}
      />
    </FormScreen>
  );
}
