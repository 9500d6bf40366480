import { type Entitlement, getBackgroundExpiry } from '@/lib/plan/entitlement';
import { getPermissions } from '@/lib/plan/limits';

import type { WidgetPreset, WidgetSize } from '../preset';

/** Returns the end of the subscription as widgets see it, or 0 without one. */
export function getSupporterUntil(entitlement: Entitlement): number {
  const expiry = getBackgroundExpiry(entitlement);
  return expiry === null ? 0 : Date.parse(expiry);
}

/** Returns the time from which a widget is locked, or null for a free one. */
export function getLockTime(
  preset: WidgetPreset,
  size: WidgetSize,
  supporterUntil: number,
): number | null {
  return getPermissions(false).canUseWidget({ ...preset, size }) ? null : supporterUntil;
}

export function isLockedAt(locksAt: number | null, now: number): boolean {
  return locksAt !== null && now >= locksAt;
}
