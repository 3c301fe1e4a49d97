import { MAX_TWO_TRUTHS_STATEMENT_LENGTH } from '@overlap/domain';
import { useFormikContext } from 'formik';
import { useRef, type ComponentRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { ChipField } from '../../../ui/chip-field.tsx';
import { FieldAnchor } from '../../../ui/field-anchor.tsx';
import { ErrorText } from '../../../ui/field.tsx';
import { Column } from '../../../ui/layout.tsx';
import { TextField } from '../../../ui/text-field.tsx';
import type { SetupValues } from './setup-draft.ts';

const ORDINALS = ['First', 'Second', 'Third'];

export function TwoTruthsFields(): ReactElement {
  const form = useFormikContext<SetupValues>();
  const inputRefs = useRef<(ComponentRef<typeof TextInput> | null)[]>([]);
  const errors = form.submitCount > 0 ? form.errors : {};
  // FormTextField would index into an error of the whole array, and display one character of it.
  const statementErrors = Array.isArray(errors.statements) ? errors.statements : [];
  const arrayError = typeof errors.statements === 'string' ? errors.statements : undefined;

  return (
    <>
      <FieldAnchor name="statements">
        <Column gap={16}>
          <ErrorText message={arrayError} />
          {ORDINALS.map((ordinal, index) => {
            const isLast = index === ORDINALS.length - 1;
            return (
              <TextField
                key={ordinal}
                ref={(input) => {
                  inputRefs.current[index] = input;
                }}
                label={`${ordinal} statement`}
                value={form.values.statements[index]}
                error={statementErrors[index]}
                maxCodePointCount={MAX_TWO_TRUTHS_STATEMENT_LENGTH}
                onChangeText={(text) => void form.setFieldValue(`statements.${index}`, text)}
                returnKeyType={isLast ? 'done' : 'next'}
                submitBehavior={isLast ? 'blurAndSubmit' : 'submit'}
                onSubmitEditing={() => inputRefs.current[index + 1]?.focus()}
              />
            );
          })}
        </Column>
      </FieldAnchor>
      <FieldAnchor name="lieIndex">
        <ChipField
          label="Which one is the lie?"
          error={errors.lieIndex}
          role="radio"
          options={ORDINALS}
          getLabel={(ordinal) => ordinal}
          isSelected={(ordinal) => ORDINALS.indexOf(ordinal) === form.values.lieIndex}
          onPress={(ordinal) => void form.setFieldValue('lieIndex', ORDINALS.indexOf(ordinal))}
        />
      </FieldAnchor>
    </>
  );
}
