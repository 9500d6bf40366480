import type { ReactElement } from 'react';
import { Switch as NativeSwitch } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

interface SwitchProps {
  /** The name that a screen reader speaks. */
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

export function Switch({ label, isOn, onChange, isDisabled }: SwitchProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeSwitch
      accessible
      aria-label={label}
      value={isOn}
      onValueChange={onChange}
      disabled={isDisabled}
      thumbColor={colors.onAccent}
      trackColor={{ false: colors.borderStrong, true: colors.accent }}
      ios_backgroundColor={colors.borderStrong}
    />
  );
}
