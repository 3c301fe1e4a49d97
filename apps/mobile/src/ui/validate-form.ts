import { getIn, setIn, type FormikErrors } from 'formik';
import type { z } from 'zod';

/** Converts the first issue of each field to Formik's error shape. */
export function validateForm<Values>(schema: z.ZodType, values: Values): FormikErrors<Values> {
  let errors: FormikErrors<Values> = {};
  for (const issue of schema.safeParse(values).error?.issues ?? []) {
    const path = issue.path.join('.');
    if (getIn(errors, path) === undefined) {
      errors = setIn(errors, path, issue.message);
    }
  }
  return errors;
}
