import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isSameDay } from 'date-fns/isSameDay';
import type { TFunction } from 'i18next';

import type { MarketState } from '@/lib/api/types';
import type { Formatter } from '@/lib/format/formatter';

/** Returns text such as "Open · 2h 14m left" or "Closed · opens Mon 9:30 AM". */
export function describeTradingStatus(
  { status, nextStatusChangeAt }: MarketState,
  now: number,
  t: TFunction,
  { formatInstant }: Formatter,
): string {
  const statusName = t(`market.status.${status}`);
  const minuteCount = differenceInMinutes(nextStatusChangeAt, now);
  if (minuteCount <= 0) return statusName;

  if (status === 'open') {
    const duration = { hours: Math.floor(minuteCount / 60), minutes: minuteCount % 60 };
    const key = duration.hours > 0 ? 'market.status.hoursLeft' : 'market.status.minutesLeft';
    return `${statusName} · ${t(key, duration)}`;
  }
  const time = formatInstant(
    nextStatusChangeAt,
    isSameDay(nextStatusChangeAt, now) ? 'time' : 'weekdayTime',
  );
  return `${statusName} · ${t('market.status.opensAt', { time })}`;
}
