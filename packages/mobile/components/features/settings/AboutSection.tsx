import Constants from 'expo-constants';
import { router } from 'expo-router';
import Database from 'lucide-react-native/icons/database';
import FileText from 'lucide-react-native/icons/file-text';
import Info from 'lucide-react-native/icons/info';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LEGAL_DOCUMENT_IDS, openLegalDocument } from '@/components/features/legal/legalDocuments';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { updateSettings } from '@/store/settings';

const DOCUMENT_ICONS = { terms: FileText, privacy: ShieldCheck, credits: Database };

function showGuide(): void {
  updateSettings({ guideSeen: false });
  router.navigate('/');
}

export function AboutSection(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle>{t('settings.sections.about')}</SectionTitle>
      <Card isDivided>
        <ListRow icon={Lightbulb} title={t('settings.showGuide')} onPress={showGuide} />
        {LEGAL_DOCUMENT_IDS.map((documentId) => (
          <ListRow
            key={documentId}
            icon={DOCUMENT_ICONS[documentId]}
            title={t(`legal.${documentId}.title`)}
            onPress={() => openLegalDocument(documentId)}
          />
        ))}
        <ListRow icon={Info} title={t('settings.version')} value={Constants.expoConfig?.version} />
      </Card>
      <View className="gap-2 px-1 pt-1">
        <Text className="text-sm text-muted">{t('settings.disclaimer')}</Text>
        <Text className="text-sm text-muted">{t('settings.trademarks')}</Text>
      </View>
    </>
  );
}
