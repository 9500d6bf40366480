import type { ReactElement, ReactNode } from 'react';

import { SecurityRow } from '@/components/shared/SecurityRow';
import { Card } from '@/components/ui/Card';
import type { Snapshot } from '@/lib/api/types';

export interface ResultActions {
  onSelect: (security: Snapshot) => void;
  /** Returns the control at the end of a row. */
  renderAction: (security: Snapshot) => ReactNode;
}

export function ResultsCard({
  securities,
  onSelect,
  renderAction,
}: ResultActions & { securities: Snapshot[] }): ReactElement {
  return (
    <Card isDivided>
      {securities.map((security) => (
        <SecurityRow
          key={security.symbol}
          security={security}
          onPress={() => onSelect(security)}
          trailing={renderAction(security)}
        />
      ))}
    </Card>
  );
}
