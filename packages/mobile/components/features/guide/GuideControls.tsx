import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';

interface GuideControlsProps {
  stepIndex: number;
  stepCount: number;
  onNext: () => void;
  onSkip: () => void;
}

export function GuideControls({
  stepIndex,
  stepCount,
  onNext,
  onSkip,
}: GuideControlsProps): ReactElement {
  const { t } = useTranslation();
  const isLastStep = stepIndex === stepCount - 1;
  return (
    <View className="flex-row flex-wrap items-center justify-end">
      <View
        accessible
        role="img"
        aria-label={t('guide.progress', { number: stepIndex + 1, total: stepCount })}
        className="grow flex-row gap-1.5 py-2 pl-1"
      >
        {Array.from({ length: stepCount }, (_, index) => (
          <View
            key={index}
            className={
              index === stepIndex
                ? 'h-1.5 w-4 rounded-pill bg-accent-text'
                : 'h-1.5 w-1.5 rounded-pill bg-border-strong'
            }
          />
        ))}
      </View>
      {!isLastStep && (
        <Button
          variant="ghost"
          size="medium"
          label={t('guide.skip')}
          onPress={onSkip}
          className="px-3"
        />
      )}
      <Button size="medium" label={t(isLastStep ? 'common.done' : 'guide.next')} onPress={onNext} />
    </View>
  );
}
