import { useField, useFormikContext } from 'formik';

interface FormField<Value> {
  value: Value;
  /** Set only after the user has tried to submit. */
  error: string | undefined;
  setValue: (value: Value) => void;
}

export function useFormField<Value>(name: string): FormField<Value> {
  const { submitCount } = useFormikContext();
  const [{ value }, { error }, { setValue }] = useField<Value>(name);
  return {
    value,
    error: submitCount > 0 && typeof error === 'string' ? error : undefined,
    setValue: (nextValue) => void setValue(nextValue),
  };
}
