import type { ReactElement } from 'react';
import { ErrorText } from './field.tsx';
import { Column } from './layout.tsx';
import { OptionRow } from './option-row.tsx';

interface OptionListProps {
  options: string[];
  selectedIndex: number | null;
  error?: string;
  /** Without it, the list is read-only. */
  onSelect?: (index: number) => void;
}

export function OptionList({
  options,
  selectedIndex,
  error,
  onSelect,
}: OptionListProps): ReactElement {
  return (
    <Column gap={8} role="radiogroup">
      <ErrorText message={error} />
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
