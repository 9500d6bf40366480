import { greatest, least } from 'd3-array';
import { router, useLocalSearchParams } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useTheme } from '@/hooks/useTheme';
import { sliceYear } from '@/lib/history/closes';
import { listDrawdownsInYear } from '@/lib/history/drawdowns';

import { DetailChart } from './DetailChart';
import { DrawdownRow } from './DrawdownRow';
import { LevelRow } from './LevelRow';
import { MissingEntry } from './MissingEntry';
import { SourceCredit } from './SourceCredit';
import { useHistory } from './useHistory';
import { useHistoryText } from './useHistoryText';

export function YearScreen(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatCloseDate, formatLevel, formatPct } = useHistoryText();
  const { history, isPending } = useHistory();
  const year = Number(useLocalSearchParams<{ year: string }>().year);

  const findYear = (number: number) => history.years.find((item) => item.year === number);
  const entry = findYear(year);
  const closes = entry ? sliceYear(history.closes, year) : [];
  const [base, ...yearCloses] = closes;
  const high = greatest(yearCloses, ({ value }) => value);
  const low = least(yearCloses, ({ value }) => value);
  const final = yearCloses.at(-1);
  if (!entry || !base || !high || !low || !final) return <MissingEntry isPending={isPending} />;

  const { returnPct, isApproximate } = entry;
  const rank = history.years.filter((other) => other.returnPct > returnPct).length + 1;
  const drawdowns = listDrawdownsInYear(history, year);
  const highMarker = { ...high, label: t('history.years.high'), color: colors.upFill };
  const lowMarker = { ...low, label: t('history.years.low'), color: colors.downFill };
  const levels = [
    { ...base, label: t('history.years.previousClose'), color: colors.muted },
    highMarker,
    lowMarker,
    { ...final, label: t('history.years.finalClose'), color: colors.accentText },
  ];

  return (
    <Screen>
      <ScreenHeader title={String(year)} subtitle={t('history.priceReturn')}>
        <IconButton
          icon={ChevronDown}
          label={t('history.years.previous')}
          isDisabled={!findYear(year - 1)}
          onPress={() => router.setParams({ year: year - 1 })}
        />
        <IconButton
          icon={ChevronUp}
          label={t('history.years.next')}
          isDisabled={!findYear(year + 1)}
          onPress={() => router.setParams({ year: year + 1 })}
        />
      </ScreenHeader>
      <ScreenScrollView>
        <DetailChart
          closes={closes}
          markers={[
            { ...highMarker, labelPosition: 'above' },
            { ...lowMarker, labelPosition: 'below' },
          ]}
          color={colors.accentText}
          baseline={base.value}
          changePct={returnPct}
          isApproximate={isApproximate}
          caption={t('history.years.rank', { rank, total: history.years.length })}
          summary={t('history.years.summary', {
            year,
            change: formatPct(returnPct),
            start: formatLevel(base.value),
            end: formatLevel(final.value),
          })}
        />
        {isApproximate && (
          <Notice tone="info" icon={Info} message={t('history.years.approximateNote')} />
        )}
        <Card isDivided>
          {levels.map(({ label, color, ...close }) => (
            <LevelRow
              key={label}
              label={label}
              caption={formatCloseDate(close)}
              level={close.value}
              color={color}
            />
          ))}
        </Card>
        {drawdowns.length > 0 && (
          <>
            <SectionTitle>{t('history.years.drawdowns', { year })}</SectionTitle>
            <Card isDivided>
              {drawdowns.map((drawdown) => (
                <DrawdownRow key={drawdown.peakDate} drawdown={drawdown} history={history} />
              ))}
            </Card>
          </>
        )}
        <SourceCredit history={history} />
      </ScreenScrollView>
    </Screen>
  );
}
