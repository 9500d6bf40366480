import { router } from 'expo-router';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CloseNoteRow } from '@/components/features/alerts/CloseNoteRow';
import { SyncRow } from '@/components/features/watchlists/SyncRow';
import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { TabHeader } from '@/components/layout/TabHeader';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SectionTitle } from '@/components/ui/SectionTitle';

import { AboutSection } from './AboutSection';
import { AlertsRow } from './AlertsRow';
import { AppearanceSection } from './AppearanceSection';
import { AppIconRow } from './AppIconRow';
import { LanguageRow } from './LanguageRow';
import { PlanBanner } from './PlanBanner';
import { SubscriptionSection } from './SubscriptionSection';
import { ThemeSection } from './ThemeSection';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t('common.tabs.settings')} />
      <ScreenScrollView>
        <PlanBanner />
        <AppearanceSection />
        <ThemeSection />

        <SectionTitle>{t('settings.sections.general')}</SectionTitle>
        <Card isDivided>
          <AppIconRow />
          <LanguageRow />
          <ListRow
            icon={LayoutGrid}
            title={t('settings.widgets')}
            onPress={() => router.navigate('/widgets')}
          />
          <SyncRow />
        </Card>

        <SectionTitle>{t('settings.sections.notifications')}</SectionTitle>
        <Card isDivided>
          <AlertsRow />
          <CloseNoteRow />
        </Card>

        <SubscriptionSection />
        <AboutSection />
      </ScreenScrollView>
    </Screen>
  );
}
