import { type ComponentProps, type ReactElement, useRef } from 'react';
import { type HostInstance, Pressable } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { mergeClassNames } from '@/lib/theme/mergeClassNames';
import { useModalFocusStore } from '@/store/modalFocus';

export type TouchableProps = Omit<ComponentProps<typeof Pressable>, 'ref'> & {
  /** `scale` suits a control with its own outline, and `highlight` a row. */
  feedback?: 'scale' | 'highlight';
};

export function Touchable({
  feedback = 'scale',
  className,
  onPress,
  ...props
}: TouchableProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const ref = useRef<HostInstance>(null);
  return (
    <Pressable
      ref={ref}
      onPress={(event) => {
        useModalFocusStore.setState({ lastPressedElement: ref.current });
        onPress?.(event);
      }}
      role="button"
      className={mergeClassNames(
        feedback === 'highlight' ? 'active:bg-surface-pressed' : 'active:opacity-80',
        feedback === 'scale' && !isMotionReduced && 'active:[transform:scale(0.97)]',
        className,
      )}
      {...props}
    />
  );
}
