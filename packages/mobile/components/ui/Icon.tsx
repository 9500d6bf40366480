import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { useTheme } from '@/hooks/useTheme';
import type { ColorName } from '@/lib/theme/tokens';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
}

export function Icon({
  icon: Glyph,
  size = 20,
  color = 'primary',
  isFilled,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Glyph aria-hidden size={size} color={colors[color]} fill={isFilled ? colors[color] : 'none'} />
  );
}
