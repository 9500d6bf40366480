import { Platform } from 'react-native';

import { androidWidgetHost } from '@/widgets/android/androidWidgetHost';
import { iosWidgetHost } from '@/widgets/ios/iosWidgetHost';

export const phoneWidgetHost = Platform.OS === 'ios' ? iosWidgetHost : androidWidgetHost;
