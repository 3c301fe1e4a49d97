import { MAX_TWO_TRUTHS_STATEMENT_LENGTH } from '@overlap/domain';
import { useFormikContext } from 'formik';
import { useRef, type ComponentRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { SelectableChip } from '../../../ui/chip.tsx';
import { ErrorText, Field } from '../../../ui/field.tsx';
import { layoutStyles, Row } from '../../../ui/layout.tsx';
import { TextField } from '../../../ui/text-field.tsx';
import type { SetupValues } from './setup-draft.ts';

const ORDINALS = ['First', 'Second', 'Third'];

export function TwoTruthsFields(): ReactElement {
  const form = useFormikContext<SetupValues>();
  const inputs = useRef<(ComponentRef<typeof TextInput> | null)[]>([]);
  const errors = form.submitCount > 0 ? form.errors : {};
  // FormTextField would index into an error of the whole array, and display one character of it.
  const statementErrors = Array.isArray(errors.statements) ? errors.statements : [];
  const arrayError = typeof errors.statements === 'string' ? errors.statements : undefined;

  return (
    <>
      {ORDINALS.map((ordinal, index) => {
        const isLast = index === ORDINALS.length - 1;
        return (
          <TextField
            key={ordinal}
            ref={(input) => {
              inputs.current[index] = input;
            }}
            label={`${ordinal} statement`}
            value={form.values.statements[index]}
            error={statementErrors[index]}
            maxCodePointCount={MAX_TWO_TRUTHS_STATEMENT_LENGTH}
            onChangeText={(text) => void form.setFieldValue(`statements.${index}`, text)}
            returnKeyType={isLast ? 'done' : 'next'}
            submitBehavior={isLast ? 'blurAndSubmit' : 'submit'}
            onSubmitEditing={() => inputs.current[index + 1]?.focus()}
          />
        );
      })}
      <ErrorText message={arrayError} />
      <Field label="Which one is the lie?" error={errors.lieIndex}>
        <Row role="radiogroup" style={layoutStyles.wrap}>
          {ORDINALS.map((ordinal, index) => (
            <SelectableChip
              key={ordinal}
              role="radio"
              label={ordinal}
              isSelected={form.values.lieIndex === index}
              onPress={() => void form.setFieldValue('lieIndex', index)}
            />
          ))}
        </Row>
      </Field>
    </>
  );
}
