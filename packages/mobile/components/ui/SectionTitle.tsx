import type { ReactElement } from 'react';

import { Text } from './Text';

export function SectionTitle({ children }: { children: string }): ReactElement {
  return (
    <Text
      role="heading"
      className="px-1 pt-2 font-semibold text-xs uppercase tracking-wider text-muted"
    >
      {children}
    </Text>
  );
}
