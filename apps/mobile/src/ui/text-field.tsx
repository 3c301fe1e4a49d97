import { countCodePoints } from '@overlap/domain';
import { useField } from 'formik';
import type { ComponentProps, ReactElement } from 'react';
import { TextInput } from 'react-native';
import { Field, type FieldProps } from './field.tsx';
import { createStylesHook, MAX_FONT_SCALE, RADII, useColors } from './theme.ts';

// TextInput's own maxLength counts UTF-16 units and silently truncates pasted text.
type TextFieldProps = Omit<ComponentProps<typeof TextInput>, 'maxLength'> &
  Pick<FieldProps, 'label' | 'hint' | 'error'> & {
    /** Displays a count of code points. The form's schema enforces the limit. */
    maxCodePointCount?: number;
  };

export function TextField({
  label,
  hint,
  error,
  maxCodePointCount,
  style,
  ...props
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const countText = maxCodePointCount
    ? `${countCodePoints(props.value ?? '')} / ${maxCodePointCount}`
    : undefined;
  return (
    <Field label={label} valueText={countText} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          Boolean(error) && styles.invalid,
          style,
        ]}
        {...props}
      />
    </Field>
  );
}

/** A `TextField` bound to the Formik field `name`. */
export function FormTextField({ name, ...props }: TextFieldProps & { name: string }): ReactElement {
  const [field, { touched, error }, { setValue, setTouched }] = useField<string>(name);
  return (
    <TextField
      value={field.value}
      error={touched ? error : undefined}
      onChangeText={(text) => void setValue(text)}
      onBlur={() => void setTouched(true)}
      {...props}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  input: {
    minHeight: 52,
    paddingHorizontal: 16,
    paddingVertical: 12,
    color: colors.text,
    fontSize: 16,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: RADII.field,
    borderWidth: 1,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  invalid: { borderColor: colors.primary },
}));
