import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { Field, type FieldProps } from './field.tsx';
import { MIN_TOUCH_SIZE, useColors } from './theme.ts';

interface SliderFieldProps extends Pick<FieldProps, 'label' | 'hint' | 'error'> {
  value: number;
  valueText: string;
  minValue: number;
  maxValue: number;
  step?: number;
  onValueChange: (value: number) => void;
}

export function SliderField(props: SliderFieldProps): ReactElement {
  const { value, minValue, maxValue, step = 1, onValueChange, ...fieldProps } = props;
  const colors = useColors();
  return (
    <Field {...fieldProps}>
      <Slider
        accessibilityLabel={props.label}
        accessibilityValue={{ text: props.valueText }}
        value={value}
        minimumValue={minValue}
        maximumValue={maxValue}
        step={step}
        tapToSeek
        onValueChange={onValueChange}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.textMuted}
        thumbTintColor={colors.primary}
        style={{ height: MIN_TOUCH_SIZE, marginTop: -8 }}
      />
    </Field>
  );
}
