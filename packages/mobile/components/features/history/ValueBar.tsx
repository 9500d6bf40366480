import type { ReactElement } from 'react';
import { View } from 'react-native';

import { mergeClassNames } from '@/lib/theme/mergeClassNames';

interface ValueBarProps {
  /** The share of the parent's width, from 0 to 1. */
  share: number;
  className: string;
}

export function ValueBar({ share, className }: ValueBarProps): ReactElement {
  return (
    <View
      className={mergeClassNames('h-1.5 min-w-1.5 rounded-full', className)}
      style={{ width: `${Math.min(1, share) * 100}%` }}
    />
  );
}
