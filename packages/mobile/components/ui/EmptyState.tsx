import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from './Button';
import { IconBadge } from './IconBadge';
import { Text } from './Text';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-4 px-6 py-8">
      <IconBadge icon={icon} size="large" />
      <View className="max-w-[360px] gap-2">
        <Text role="heading" className="text-center font-bold text-lg">
          {title}
        </Text>
        {message ? <Text className="text-center text-secondary">{message}</Text> : null}
      </View>
      {action && <Button size="medium" label={action.label} onPress={action.onPress} />}
    </View>
  );
}
