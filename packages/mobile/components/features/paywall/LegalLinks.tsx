import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { openLegalDocument } from '@/components/features/legal/legalDocuments';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

const DOCUMENT_IDS = ['terms', 'privacy'] as const;

export function LegalLinks(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap justify-center">
      {DOCUMENT_IDS.map((documentId) => (
        <Touchable
          key={documentId}
          role="link"
          onPress={() => openLegalDocument(documentId)}
          className="min-h-11 justify-center px-3"
        >
          <Text className="text-sm text-muted underline">{t(`legal.${documentId}.title`)}</Text>
        </Touchable>
      ))}
    </View>
  );
}
