import { router } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { EmptyState } from '@/components/ui/EmptyState';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';

/** The screen of a link to a year or drawdown that the history does not have, or not yet. */
export function MissingEntry({ isPending }: { isPending: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('common.tabs.history')} />
      <ScreenScrollView>
        {isPending ? (
          <Skeleton className="gap-2.5">
            <SkeletonBlock className="h-14 w-40" />
            <SkeletonBlock className="h-[290px] rounded-card" />
            <SkeletonBlock className="h-40 rounded-card" />
          </Skeleton>
        ) : (
          <EmptyState
            icon={CalendarX}
            title={t('history.missing.title')}
            message={t('history.missing.message')}
            action={{
              label: t('history.missing.action'),
              onPress: () => router.dismissTo('/history'),
            }}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
