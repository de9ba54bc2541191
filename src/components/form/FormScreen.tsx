import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/src/constants/theme';
import { useTranslation } from '@/src/i18n';
import { Button } from '../Button';
import { useFeedback } from '../overlays/FeedbackProvider';
import { Screen, type ScreenProps } from '../screen/Screen';
import { ScrollContent } from '../screen/ScrollContent';
import { Notice } from '../states/Notice';
import { InvalidFieldsContext, useErrorScrolling } from './errorScrolling';
import type { Form } from './useForm';

/** Asks before the back button, a swipe or Android's back key drops unsaved input. */
export function useDiscardGuard(hasUnsavedInput: boolean): void {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { requestConfirmation } = useFeedback();

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const isConfirmed = await requestConfirmation({
      icon: 'trash',
      title: t('common.discardChanges.title'),
      message: t('common.discardChanges.message'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}

interface FormScreenProps<Values> extends Omit<ScreenProps, 'footer'> {
  form: Form<Values>;
  submitLabel: string;
}

/** Leave the screen from within the form's `onSubmit`, while the discard guard is off. */
export function FormScreen<Values>({
  form,
  submitLabel,
  children,
  ...screenProps
}: FormScreenProps<Values>): ReactElement {
  useDiscardGuard(form.dirty && !form.isSubmitting);
  const { invalidFields, scrollRef, contentRef } = useErrorScrolling(
    form.submitCount,
    form.isSubmitting,
  );

  const footer = (
    <>
      {form.submitError ? <Notice tone="danger" text={form.submitError} /> : null}
      <Button label={submitLabel} isLoading={form.isSubmitting} onPress={form.submitOnce} />
    </>
  );
  return (
    <FormikProvider value={form}>
      <Screen {...screenProps} footer={footer}>
        <ScrollContent ref={scrollRef}>
          <View ref={contentRef} style={styles.fields}>
            <InvalidFieldsContext value={invalidFields}>{children}</InvalidFieldsContext>
          </View>
        </ScrollContent>
      </Screen>
    </FormikProvider>
  );
}

const styles = StyleSheet.create({ fields: { flexGrow: 1, gap: SPACING.lg } });
