import { Formik, useFormikContext, type FormikErrors, type FormikValues } from 'formik';
import { useRef, useState, type ReactElement, type ReactNode, type RefObject } from 'react';
import { Keyboard } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { FormDraftSaver } from '../storage/form-draft-saver.ts';
import { Button } from './button.tsx';
import { FieldAnchorsContext, type FieldAnchors } from './field-anchor.tsx';
import { Screen } from './screen.tsx';

interface FormLayoutProps {
  submitLabel: string;
  isPending: boolean;
  header?: ReactNode;
  scrollViewRef?: RefObject<KeyboardAwareScrollViewRef | null>;
  children: ReactNode;
}

function FormLayout(props: FormLayoutProps): ReactElement {
  const form = useFormikContext();
  const defaultScrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const scrollViewRef = props.scrollViewRef ?? defaultScrollViewRef;
  const [fieldAnchors] = useState<FieldAnchors>(() => new Map());
  const isMotionReduced = useReducedMotion();

  const submitForm = async (): Promise<void> => {
    Keyboard.dismiss();
    form.handleSubmit();
    const errors = await form.validateForm();
    const anchor = [...fieldAnchors].find(([name]) => name in errors)?.[1];
    anchor?.measure((_x, y) => scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced }));
  };

  const footer = (
    <Button
      label={props.submitLabel}
      isLoading={form.isSubmitting || props.isPending}
      onPress={() => void submitForm()}
    />
  );
  return (
    <Screen header={props.header} footer={footer} scrollViewRef={scrollViewRef}>
      <FieldAnchorsContext value={fieldAnchors}>{props.children}</FieldAnchorsContext>
    </Screen>
  );
}

interface FormScreenProps<Values> extends FormLayoutProps {
  initialValues: Values;
  validate: (values: Values) => FormikErrors<Values>;
  saveDraft?: (values: Values) => void;
  onSubmit: (values: Values) => void | Promise<void>;
}

/** A Formik form with its submit button, which scrolls to the first invalid `FieldAnchor`. */
export function FormScreen<Values extends FormikValues>(
  props: FormScreenProps<Values>,
): ReactElement {
  const { initialValues, validate, saveDraft, onSubmit, children, ...layoutProps } = props;
  // Formik resets `isSubmitting` only if its handler returns a promise.
  const submitValues = async (values: Values): Promise<void> => onSubmit(values);
  return (
    <Formik initialValues={initialValues} validate={validate} onSubmit={submitValues}>
      <FormLayout {...layoutProps}>
        {saveDraft && <FormDraftSaver saveDraft={saveDraft} />}
        {children}
      </FormLayout>
    </Formik>
  );
}
