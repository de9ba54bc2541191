import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { object } from 'yup';
import { Button, type ButtonProps } from '@/src/components/Button';
import { TextField } from '@/src/components/form/TextField';
import { useForm } from '@/src/components/form/useForm';
import { createTextSchema } from '@/src/components/form/validation';
import { Column } from '@/src/components/Layout';
import type { OverlayProps } from '@/src/components/overlays/Overlay';
import { Sheet } from '@/src/components/overlays/Sheet';
import { Notice } from '@/src/components/states/Notice';
import { Typography } from '@/src/components/Typography';
import { SPACING } from '@/src/constants/theme';
import { useTranslation } from '@/src/i18n';

export const MAX_COMMENT_LENGTH = 2000;

interface CommentSheetProps extends OverlayProps {
  title: string;
  message?: string;
  initialText?: string;
  isOptional?: boolean;
  submitButton: Pick<ButtonProps, 'label' | 'variant'>;
  /** The sheet closes when it resolves, and shows a rejection above its button. */
  onSubmit: (text: string) => Promise<unknown>;
}

function CommentForm({
  message,
  initialText = '',
  isOptional,
  submitButton,
  onSubmit,
  onClose,
}: CommentSheetProps): ReactElement {
  const { t } = useTranslation();
  const textSchema = createTextSchema(t, MAX_COMMENT_LENGTH);
  const form = useForm({
    initialValues: { text: initialText },
    validationSchema: object({
      text: isOptional ? textSchema : textSchema.required(t('affairs.commentRequired')),
    }),
    async onSubmit({ text }) {
      await onSubmit(text.trim());
      onClose();
    },
  });

  return (
    <FormikProvider value={form}>
      <Column gap="lg" style={styles.form}>
        {message !== undefined && (
          <Typography variant="secondary" color="secondaryText">
            {message}
          </Typography>
        )}
        <TextField
          multiline
          name="text"
          label={t('affairs.comment')}
          placeholder={isOptional ? t('affairs.optional') : undefined}
        />
        {form.submitError ? <Notice tone="danger" text={form.submitError} /> : null}
        <Button {...submitButton} isLoading={form.isSubmitting} onPress={form.submitOnce} />
      </Column>
    </FormikProvider>
  );
}

export function CommentSheet(props: CommentSheetProps): ReactElement {
  return (
    <Sheet {...props}>
      <CommentForm {...props} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ form: { paddingHorizontal: SPACING.lg } });
