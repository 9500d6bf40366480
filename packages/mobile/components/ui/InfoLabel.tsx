import Info from 'lucide-react-native/icons/info';
import { type ReactElement, useState } from 'react';

import { Icon } from './Icon';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { View } from 'react-native';

interface InfoLabelProps {
  label: string;
  formula: string;
  explanation: string;
}

/** A caption that opens a sheet with the formula behind a figure. */
export function InfoLabel({ label, formula, explanation }: InfoLabelProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        accessibilityHint={formula}
        hitSlop={13}
        onPress={() => setIsOpen(true)}
        className="max-w-full flex-row items-center gap-1 self-start"
      >
        <Text className="shrink text-sm text-secondary">{label}</Text>
        <Icon icon={Info} size={14} color="accentText" />
      </Touchable>
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={label}>
        <View className="rounded-button bg-accent-tint p-4">
          <Text className="text-center font-semibold text-md text-accent-text">{formula}</Text>
        </View>
        <Text className="text-secondary">{explanation}</Text>
      </Sheet>
    </>
  );
}
