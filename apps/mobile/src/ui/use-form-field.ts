import { useField, useFormikContext } from 'formik';

interface FormField<Value> {
  value: Value;
  /** Undefined until the first submission. */
  error: string | undefined;
  setValue: (value: Value) => void;
}

/** Binds a control that has no blur event to the Formik field `name`. */
export function useFormField<Value>(name: string): FormField<Value> {
  const { submitCount } = useFormikContext();
  const [{ value }, { error }, { setValue }] = useField<Value>(name);
  return {
    value,
    error: submitCount > 0 ? error : undefined,
    setValue: (newValue) => void setValue(newValue),
  };
}
