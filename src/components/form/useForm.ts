import { getIn, useFormik, type FormikContextType, type FormikValues } from 'formik';
import { useRef } from 'react';
import type { Schema } from 'yup';
import { useServices } from '@/src/hooks/useServices';
import { useTranslation } from '@/src/i18n';
import { isApiError, toApiError } from '@/src/services/api/apiError';

interface FormOptions<Values> {
  initialValues: Values;
  validationSchema?: Schema;
  /** A rejection is shown beside the fields that it names, or else above the submit button. */
  onSubmit: (values: Values) => Promise<void>;
}

export interface Form<Values> extends FormikContextType<Values> {
  submitError: string | undefined;
  /** Ignores calls while a submission is running. */
  submitOnce: () => void;
}

export function useForm<Values extends FormikValues>({
  onSubmit,
  ...options
}: FormOptions<Values>): Form<Values> {
  const { describeError } = useTranslation();
  const { crashReporter } = useServices().device;
  const isSubmitting = useRef(false);

  const formik = useFormik<Values>({
    ...options,
    async onSubmit(values, { setFieldError, setStatus }) {
      setStatus(undefined);
      try {
        await onSubmit(values);
      } catch (error) {
        if (!isApiError(error)) crashReporter.reportError(error);
        const fields = (toApiError(error).errors ?? [])
          .map(({ field }) => field)
          .filter((field) => getIn(values, field) !== undefined);
        for (const field of fields) setFieldError(field, describeError(error));
        if (fields.length === 0) setStatus(describeError(error));
      }
    },
  });

  function submitOnce(): void {
    if (isSubmitting.current) return;
    isSubmitting.current = true;
    void formik.submitForm().finally(() => {
      isSubmitting.current = false;
    });
  }

  return { ...formik, submitError: formik.status, submitOnce };
}
