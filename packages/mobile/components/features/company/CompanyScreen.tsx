import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { Screen } from '@/components/layout/Screen';

import { CompanyPane } from './CompanyPane';

export function CompanyScreen(): ReactElement {
  const { symbol } = useLocalSearchParams<{ symbol: string }>();
  return (
    <Screen>
      <CompanyPane symbol={symbol.toUpperCase()} />
    </Screen>
  );
}
