import CalendarRange from 'lucide-react-native/icons/calendar-range';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Pointer from 'lucide-react-native/icons/pointer';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ScrollView, useWindowDimensions, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { IconBadge } from '@/components/ui/IconBadge';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useModalFocusStore } from '@/store/modalFocus';
import { updateSettings, useSettings } from '@/store/settings';

import { GuideControls } from './GuideControls';

const STEPS = ['map', 'hold', 'timeFrames', 'widgets'] as const;
export type GuideStep = (typeof STEPS)[number];

const STEP_ICONS = {
  map: LayoutDashboard,
  hold: Pointer,
  timeFrames: CalendarRange,
  widgets: Smartphone,
};

/** Large text scrolls inside this share of the window's height, so that the map stays in view. */
const MAX_TEXT_HEIGHT_SHARE = 0.28;

interface GuideCardProps {
  /** Called with the next step, or with null at the end, so that the Map can scroll to its subject. */
  onStepChange?: (step: GuideStep | null) => void;
}

/** Takes its own space under the Map's scroll view, and gives way to any open sheet. */
export function GuideCard({ onStepChange }: GuideCardProps): ReactElement | null {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const isSeen = useSettings((settings) => settings.guideSeen);
  const isSheetOpen = useModalFocusStore((state) => state.openModalCount > 0);
  const [step, setStep] = useState<GuideStep>('map');
  if (isSeen || isSheetOpen) return null;

  const stepIndex = STEPS.indexOf(step);

  function finishGuide(): void {
    updateSettings({ guideSeen: true });
    setStep('map');
    onStepChange?.(null);
  }

  function showNextStep(): void {
    const nextStep = STEPS[stepIndex + 1];
    if (!nextStep) return finishGuide();
    setStep(nextStep);
    onStepChange?.(nextStep);
    AccessibilityInfo.announceForAccessibility(
      `${t(`guide.steps.${nextStep}.title`)}. ${t(`guide.steps.${nextStep}.message`)}`,
    );
  }

  return (
    <Animated.View entering={FadeInDown}>
      <View className="items-center px-3 py-2">
        <View className="w-full max-w-[560px] gap-1.5 rounded-card border border-accent bg-surface p-3">
          <ScrollView key={step} style={{ maxHeight: height * MAX_TEXT_HEIGHT_SHARE }}>
            <View className="min-h-[60px] flex-row gap-3">
              {!isLargeText && <IconBadge icon={STEP_ICONS[step]} size="medium" />}
              <View className="flex-1 gap-0.5">
                <Text role="heading" maxFontSizeMultiplier={1.5} className="font-bold text-md">
                  {t(`guide.steps.${step}.title`)}
                </Text>
                <Text className="text-sm text-secondary">{t(`guide.steps.${step}.message`)}</Text>
              </View>
            </View>
          </ScrollView>
          <GuideControls
            stepIndex={stepIndex}
            stepCount={STEPS.length}
            onNext={showNextStep}
            onSkip={finishGuide}
          />
        </View>
      </View>
    </Animated.View>
  );
}
