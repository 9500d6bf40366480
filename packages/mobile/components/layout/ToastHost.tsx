import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useSaveFailureCount } from '@/store/createPersistedStore';
import { hideToast, showToast, useToast } from '@/store/toast';

const MESSAGE_DURATION_MS = 4_000;
const ACTION_DURATION_MS = 8_000;
const TAB_BAR_CLEARANCE = 72;

/** Shows the current toast above the tab bar, and reports each change that could not be stored. */
export function ToastHost(): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const toast = useToast((state) => state.toast);

  useEffect(
    () => useSaveFailureCount.subscribe(() => showToast({ message: t('common.saveFailed') })),
    [t],
  );

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View
      className="pointer-events-box-none absolute inset-x-3 items-center"
      style={{ bottom: bottom + TAB_BAR_CLEARANCE }}
    >
      {toast && (
        <Animated.View entering={FadeIn} exiting={FadeOut} style={{ width: '100%', maxWidth: 480 }}>
          <View
            role="status"
            className="min-h-[52px] flex-row items-center rounded-button border border-border-strong bg-surface-pressed py-1 pl-4 pr-1"
          >
            <Text className="flex-1 py-2 pr-3 font-medium">{toast.message}</Text>
            {toast.action && (
              <Button
                variant="ghost"
                size="medium"
                label={toast.action.label}
                onPress={() => {
                  hideToast();
                  toast.action?.onPress();
                }}
              />
            )}
          </View>
        </Animated.View>
      )}
    </View>
  );
}
