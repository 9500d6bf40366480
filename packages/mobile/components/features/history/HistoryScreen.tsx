import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';

import { CenturyCard } from './CenturyCard';
import { DrawdownRow } from './DrawdownRow';
import { DrawdownsOverview } from './DrawdownsOverview';
import { HistoryList } from './HistoryList';
import { useHistory } from './useHistory';
import { YearRow } from './YearRow';
import { YearsCard } from './YearsCard';

const SECTIONS = ['years', 'bearMarkets', 'drawdowns'] as const;

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const { history } = useHistory();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('years');

  return (
    <Screen>
      <TabHeader title={t('common.tabs.history')} />
      <View className="px-3 pb-2.5">
        <SegmentedControl
          label={t('history.sections.label')}
          options={SECTIONS.map((value) => ({ value, label: t(`history.sections.${value}`) }))}
          value={section}
          onChange={setSection}
        />
      </View>
      {section === 'years' ? (
        <HistoryList
          key={section}
          history={history}
          header={<YearsCard years={history.years} />}
          items={history.years}
          getKey={({ year }) => String(year)}
          renderRow={(year) => <YearRow year={year} />}
        />
      ) : (
        <HistoryList
          key={section}
          history={history}
          header={
            section === 'bearMarkets' ? (
              <CenturyCard history={history} />
            ) : (
              <DrawdownsOverview history={history} />
            )
          }
          items={history[section]}
          getKey={({ peakDate }) => peakDate}
          renderRow={(drawdown) => <DrawdownRow drawdown={drawdown} history={history} />}
        />
      )}
    </Screen>
  );
}
