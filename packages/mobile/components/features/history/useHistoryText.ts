import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/hooks/useFormatter';
import { getDuration } from '@/lib/history/calendarDates';
import type { IndexClose } from '@/lib/history/closes';
import { getDrawdownNameId } from '@/lib/history/drawdowns';
import type { Drawdown, History, HistoryYear } from '@/lib/history/types';

/** Percentages in the history have one decimal. */
export const PERCENT_DIGITS = 1;
export const APPROXIMATE_MARK = '≈';

interface HistoryText {
  formatPct: (changePct: number) => string;
  formatLevel: (value: number) => string;
  formatDuration: (startDate: string, endDate: string) => string;
  formatCloseDate: (close: IndexClose) => string;
  describeTiming: (drawdown: Drawdown) => string;
  describeDrawdown: (drawdown: Drawdown) => string;
  describeYear: (year: HistoryYear) => string;
  describeClose: (close: IndexClose) => string;
  getDrawdownName: (drawdown: Drawdown, history: History) => string;
}

/** Returns the wording that several history screens share. */
export function useHistoryText(): HistoryText {
  const { t } = useTranslation();
  const { formatCalendarDate, formatChange, formatNumber } = useFormatter();

  const formatPct = (changePct: number) => formatChange(changePct, PERCENT_DIGITS);
  const formatLevel = (value: number) => formatNumber(value, 2);

  function formatDuration(startDate: string, endDate: string): string {
    const { unit, count } = getDuration(startDate, endDate);
    const value = formatNumber(count, Number.isInteger(count) ? 0 : 1);
    return t(`history.duration.${unit}`, { count, value });
  }

  function formatCloseDate({ date, isMonthlyAverage }: IndexClose): string {
    return isMonthlyAverage
      ? t('history.years.monthlyAverage', { month: formatCalendarDate(date, 'monthYear') })
      : formatCalendarDate(date);
  }

  function describeTiming({ peakDate, troughDate, recoveryDate }: Drawdown): string {
    const decline = formatDuration(peakDate, troughDate);
    return recoveryDate
      ? t('history.drawdown.timing', {
          decline,
          recovery: formatDuration(troughDate, recoveryDate),
        })
      : t('history.drawdown.timingUnrecovered', { decline });
  }

  function describeDrawdown({ peakDate, troughDate, drawdownPct, recoveryDate }: Drawdown): string {
    const values = {
      peakDate: formatCalendarDate(peakDate),
      troughDate: formatCalendarDate(troughDate),
      change: formatPct(drawdownPct),
    };
    return recoveryDate
      ? t('history.drawdown.summary', { ...values, recoveryDate: formatCalendarDate(recoveryDate) })
      : t('history.drawdown.summaryUnrecovered', values);
  }

  function describeYear({ year, returnPct, isApproximate }: HistoryYear): string {
    const description = `${year}, ${formatPct(returnPct)}`;
    return isApproximate ? `${description}, ${t('history.years.approximate')}` : description;
  }

  return {
    formatPct,
    formatLevel,
    formatDuration,
    formatCloseDate,
    describeTiming,
    describeDrawdown,
    describeYear,
    describeClose: (close: IndexClose) => `${formatCloseDate(close)} · ${formatLevel(close.value)}`,
    getDrawdownName: (drawdown: Drawdown, history: History) =>
      t(`history.names.${getDrawdownNameId(drawdown, history)}`),
  };
}
