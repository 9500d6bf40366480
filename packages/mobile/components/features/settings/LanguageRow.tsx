import Languages from 'lucide-react-native/icons/languages';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { OptionRow } from '@/components/ui/OptionRow';
import { Sheet } from '@/components/ui/Sheet';
import { LANGUAGE_NAMES, LANGUAGES } from '@/lib/format/languages';
import { type Settings, updateSettings, useSettings } from '@/store/settings';

const OPTIONS = ['system', ...LANGUAGES] as const;

export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const currentLanguage = useSettings((settings) => settings.language);
  const [isOpen, setIsOpen] = useState(false);

  function getName(language: Settings['language']): string {
    return language === 'system' ? t('settings.language.system') : LANGUAGE_NAMES[language];
  }

  return (
    <>
      <ListRow
        icon={Languages}
        title={t('settings.language.title')}
        value={getName(currentLanguage)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('settings.language.title')}>
        <View role="radiogroup" aria-label={t('settings.language.title')}>
          {OPTIONS.map((language) => (
            <OptionRow
              key={language}
              title={getName(language)}
              isSelected={language === currentLanguage}
              onPress={() => {
                updateSettings({ language });
                setIsOpen(false);
              }}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
