import type { ReactElement } from 'react';
import { Column } from '../../ui/layout.tsx';
import { OptionRow } from '../../ui/option-row.tsx';

interface OptionListProps {
  options: string[];
  selectedIndex: number | null;
  /** Without it, the list is read-only. */
  onSelect?: (index: number) => void;
}

export function OptionList({ options, selectedIndex, onSelect }: OptionListProps): ReactElement {
  return (
    <Column gap={8} role="radiogroup">
      {options.map((option, index) => (
        <OptionRow
          key={option}
          label={option}
          isSelected={index === selectedIndex}
          onPress={onSelect && (() => onSelect(index))}
        />
      ))}
    </Column>
  );
}
