import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { OptionRow } from '@/components/ui/OptionRow';
import { Sheet } from '@/components/ui/Sheet';

interface OptionPickerProps<Option extends string> {
  title: string;
  icon: LucideIcon;
  options: readonly Option[];
  selectedOption: Option;
  getName: (option: Option) => string;
  getDescription: (option: Option) => string;
  onSelect: (option: Option) => void;
}

/** A chip with the selected option, and the sheet that changes it. */
export function OptionPicker<Option extends string>(
  props: OptionPickerProps<Option>,
): ReactElement {
  const { title, icon, options, selectedOption, getName, getDescription, onSelect } = props;
  const [isOpen, setIsOpen] = useState(false);
  const label = getName(selectedOption);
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
              key={option}
              title={getName(option)}
              subtitle={getDescription(option)}
              isSelected={option === selectedOption}
              onPress={() => {
                setIsOpen(false);
                onSelect(option);
              }}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
