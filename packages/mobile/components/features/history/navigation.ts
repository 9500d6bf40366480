import { router } from 'expo-router';

import type { Drawdown } from '@/lib/history/types';

export function openYear(year: number): void {
  router.push(`/history/year/${year}`);
}

export function openDrawdown({ peakDate }: Drawdown): void {
  router.push(`/history/drawdown/${peakDate}`);
}

export function openComparison({ peakDate }: Drawdown): void {
  router.push(`/history/compare?peakDate=${peakDate}`);
}
