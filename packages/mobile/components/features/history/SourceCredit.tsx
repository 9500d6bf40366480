import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { getLastDate } from '@/lib/history/closes';
import type { History } from '@/lib/history/types';

export function SourceCredit({ history }: { history: History }): ReactElement {
  const { t } = useTranslation();
  const { formatCalendarDate } = useFormatter();
  return (
    <View className="gap-1 px-2 pt-1">
      <Text className="text-xs text-muted">
        {t('history.sources.scope', { date: formatCalendarDate(getLastDate(history.closes)) })}
      </Text>
      <Text className="text-xs text-muted">{t('history.sources.credit')}</Text>
    </View>
  );
}
