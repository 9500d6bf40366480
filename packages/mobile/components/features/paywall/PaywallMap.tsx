import { LinearGradient } from 'expo-linear-gradient';
import Crown from 'lucide-react-native/icons/crown';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MarketPreview } from '@/components/shared/MarketPreview';
import { IconBadge } from '@/components/ui/IconBadge';
import { useTheme } from '@/hooks/useTheme';

const TILE_COUNT = 24;
const WINDOW_HEIGHT_SHARE = 0.23;

/** The live market in a Supporter theme, fading into the page. */
export function PaywallMap(): ReactElement {
  const { background } = useTheme().colors;
  const height = Math.round(useWindowDimensions().height * WINDOW_HEIGHT_SHARE);
  return (
    <View className="w-full px-1">
      <MarketPreview
        themeId="neon"
        tileCount={TILE_COUNT}
        height={height}
        fallback={
          <View className="flex-1 items-center justify-center pb-10">
            <IconBadge icon={Crown} size="large" />
          </View>
        }
      />
      <LinearGradient
        colors={[`${background}00`, background]}
        locations={[0.3, 0.84]}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
