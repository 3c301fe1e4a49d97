import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { SelectableChip } from './chip.tsx';
import { Field, type FieldProps } from './field.tsx';
import { layoutStyles, Row } from './layout.tsx';

interface ChipFieldProps<Option> extends Omit<FieldProps, 'children'> {
  role: 'checkbox' | 'radio';
  options: readonly Option[];
  selectedIcon?: LucideIcon;
  getLabel: (option: Option) => string;
  isSelected: (option: Option) => boolean;
  onPress: (option: Option) => void;
}

export function ChipField<Option extends string>(props: ChipFieldProps<Option>): ReactElement {
  const { role, options, selectedIcon, getLabel, isSelected, onPress, ...fieldProps } = props;
  return (
    <Field {...fieldProps}>
      <Row style={layoutStyles.wrap}>
        {options.map((option) => (
          <SelectableChip
            key={option}
            role={role}
            label={getLabel(option)}
            selectedIcon={selectedIcon}
            isSelected={isSelected(option)}
            onPress={() => onPress(option)}
          />
        ))}
      </Row>
    </Field>
  );
}
