import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { ToggleRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { FilterChip } from '@/screens/library/components/FilterChip';

type FilterOption<Value> = { value: Value | null; label: string; leading?: ReactNode };

type FilterMenuProps<Value> = {
  title: string;
  /** The label of the option that clears the filter. */
  allLabel: string;
  options: readonly FilterOption<Value>[];
  value: Value | null;
  onChange: (value: Value | null) => void;
};

/** A chip that opens a sheet in which one value of a filter is chosen. */
export function FilterMenu<Value extends string>({
  title,
  allLabel,
  options,
  value,
  onChange,
}: FilterMenuProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label;
  const allOption: FilterOption<Value> = { value: null, label: allLabel };

  function selectOption(option: FilterOption<Value>): void {
    setIsOpen(false);
    onChange(option.value);
  }

  return (
    <>
      <FilterChip
        role="button"
        label={selectedLabel ?? title}
        accessibilityLabel={`${title}: ${selectedLabel ?? allLabel}`}
        isActive={value !== null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <View role="radiogroup" aria-label={title}>
            {[allOption, ...options].map((option) => (
              <ToggleRow
                key={option.value ?? ''}
                role="radio"
                leading={option.leading}
                title={option.label}
                isChecked={option.value === value}
                onChange={() => selectOption(option)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
