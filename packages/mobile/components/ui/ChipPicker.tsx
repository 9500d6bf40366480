import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Chip } from './Chip';
import { OptionRow } from './OptionRow';
import { Sheet } from './Sheet';

interface ChipPickerProps<Value extends string> {
  title: string;
  icon?: LucideIcon;
  options: readonly { value: Value; label: string; description?: string; isLocked?: boolean }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A chip with the current choice, and the sheet that changes it. */
export function ChipPicker<Value extends string>({
  title,
  icon,
  options,
  value,
  onChange,
}: ChipPickerProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const label = options.find((option) => option.value === value)?.label ?? title;
  return (
    <>
      <Chip
        isPicker
        icon={icon}
        label={label}
        aria-label={`${title}, ${label}`}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={title}>
        <View role="radiogroup">
          {options.map((option) => (
            <OptionRow
              key={option.value}
              title={option.label}
              subtitle={option.description}
              isSelected={option.value === value}
              isLocked={option.isLocked}
              onPress={() => {
                setIsOpen(false);
                onChange(option.value);
              }}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
