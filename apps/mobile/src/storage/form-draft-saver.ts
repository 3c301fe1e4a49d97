import { useFormikContext } from 'formik';
import { useEffect, useRef } from 'react';

/** Render it inside `<Formik>`. It passes each edit, and not the initial values, to `saveDraft`. */
export function FormDraftSaver<Values>({
  saveDraft,
}: {
  saveDraft: (values: Values) => void;
}): null {
  const { values } = useFormikContext<Values>();
  const savedValues = useRef(values);
  useEffect(() => {
    if (values !== savedValues.current) {
      savedValues.current = values;
      saveDraft(values);
    }
  }, [values, saveDraft]);
  return null;
}
