import Layers from 'lucide-react-native/icons/layers';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Card, CardHeader } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { listBySimilarity } from '@/lib/history/comparison';
import { formatDrawdownYears } from '@/lib/history/drawdowns';
import type { Drawdown, History } from '@/lib/history/types';

import { ComparisonChart } from './ComparisonChart';
import { useHistoryText } from './useHistoryText';

interface ComparisonCardProps {
  drawdown: Drawdown;
  history: History;
}

/** The overlay of all drawdowns, and the choice of the one that stands out beside `drawdown`. */
export function ComparisonCard({ drawdown, history }: ComparisonCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatPct } = useHistoryText();
  const others = useMemo(() => listBySimilarity(drawdown, history), [drawdown, history]);
  const [chosenPeakDate, setChosenPeakDate] = useState<string>();
  const highlighted = others.find(({ peakDate }) => peakDate === chosenPeakDate) ?? others[0];

  return (
    <Card isDivided>
      <CardHeader icon={Layers} title={t('history.compare.chartTitle')} />
      <ComparisonChart
        drawdown={drawdown}
        highlighted={highlighted ?? drawdown}
        history={history}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        role="radiogroup"
        aria-label={t('history.compare.highlight')}
        contentContainerClassName="gap-2 px-3.5 py-3"
      >
        {others.map((other) => (
          <Chip
            key={other.peakDate}
            label={`${formatDrawdownYears(other)} · ${formatPct(other.drawdownPct)}`}
            isSelected={other === highlighted}
            onPress={() => setChosenPeakDate(other.peakDate)}
          />
        ))}
      </ScrollView>
    </Card>
  );
}
