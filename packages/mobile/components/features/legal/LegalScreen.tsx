import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NotFoundScreen } from '@/components/features/shell/NotFoundScreen';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

import { LEGAL_DOCUMENT_IDS } from './legalDocuments';

export function LegalScreen(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ document: string }>();
  const documentId = LEGAL_DOCUMENT_IDS.find((candidate) => candidate === params.document);
  if (!documentId) return <NotFoundScreen />;

  const sections: Record<string, { title: string; body: string }> = t(
    `legal.${documentId}.sections`,
    {
      returnObjects: true,
    },
  );
  return (
    <Screen>
      <ScreenHeader title={t(`legal.${documentId}.title`)} />
      <ScreenScrollView>
        <Card isDivided>
          {Object.entries(sections).map(([sectionId, { title, body }]) => (
            <View key={sectionId} className="gap-1.5 p-4">
              <Text role="heading" className="font-bold text-md">
                {title}
              </Text>
              <Text selectable className="leading-[22px] text-secondary">
                {body}
              </Text>
            </View>
          ))}
        </Card>
      </ScreenScrollView>
    </Screen>
  );
}
