import type { BottomTabBarProps } from 'expo-router/js-tabs';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import History from 'lucide-react-native/icons/history';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Settings from 'lucide-react-native/icons/settings';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { mergeClassNames } from '@/lib/theme/mergeClassNames';

export const TABS = [
  { routeName: 'index', labelKey: 'common.tabs.map', icon: LayoutDashboard },
  { routeName: 'watchlists', labelKey: 'common.tabs.watchlists', icon: Star },
  { routeName: 'movers', labelKey: 'common.tabs.movers', icon: ArrowUpDown },
  { routeName: 'history', labelKey: 'common.tabs.history', icon: History },
  { routeName: 'settings', labelKey: 'common.tabs.settings', icon: Settings },
] as const;

export function TabBar({ state, navigateToTab, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-surface"
      style={{
        paddingBottom: Math.max(insets.bottom - 8, 0),
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      {TABS.map(({ routeName, labelKey, icon }) => {
        const route = state.routes.find(({ name }) => name === routeName);
        if (!route) return null;
        const isSelected = route === state.routes[state.index];
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={t(labelKey)}
            onPress={() => navigateToTab(route.key)}
            className="flex-1 items-center gap-0.5 pb-1 pt-2"
          >
            <Icon icon={icon} size={22} color={isSelected ? 'accentText' : 'muted'} />
            <Text
              numberOfLines={1}
              allowFontScaling={false}
              className={mergeClassNames(
                'font-medium text-xs',
                isSelected ? 'text-accent-text' : 'text-muted',
              )}
            >
              {t(labelKey)}
            </Text>
            <View
              className={mergeClassNames('h-1 w-1 rounded-full', isSelected && 'bg-accent-text')}
            />
          </Touchable>
        );
      })}
    </View>
  );
}
