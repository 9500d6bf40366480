import { BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import {
  type ComponentRef,
  type ReactElement,
  type ReactNode,
  useEffect,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackHandler } from '@/hooks/useBackHandler';

import { IconButton } from './IconButton';
import { SheetBackdrop, SheetBackground, SheetHandle } from './SheetParts';
import { Text } from './Text';
import { useModalFocus } from './useModalFocus';

const MAX_SHEET_WIDTH = 560;

interface SheetProps {
  isOpen: boolean;
  /** Called when the user dismisses the sheet. It must set `isOpen` to false. */
  onClose: () => void;
  title: string;
  subtitle?: string;
  children: ReactNode;
}

function PresentedSheet({
  isOpen,
  onClose,
  title,
  subtitle,
  children,
  onDismiss,
}: SheetProps & { onDismiss: () => void }): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const modalRef = useRef<BottomSheetModal>(null);
  const titleRef = useRef<ComponentRef<typeof View>>(null);
  const focusTitle = useModalFocus(titleRef);

  useEffect(() => {
    if (isOpen) {
      modalRef.current?.present();
    } else {
      Keyboard.dismiss();
      modalRef.current?.dismiss();
    }
  }, [isOpen]);
  useBackHandler(isOpen, onClose);

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top}
      maxDynamicContentSize={(height - insets.top) * 0.92}
      keyboardBlurBehavior="restore"
      backdropComponent={SheetBackdrop}
      style={{ marginHorizontal: Math.max(0, (width - MAX_SHEET_WIDTH) / 2) }}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onChange={(index) => index === 0 && focusTitle()}
      onDismiss={onDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          className="gap-3 px-4"
          style={{ paddingBottom: insets.bottom + 16 }}
        >
          <View className="flex-row items-center gap-3">
            <View ref={titleRef} accessible role="heading" className="flex-1">
              <Text maxFontSizeMultiplier={1.5} className="font-bold text-lg">
                {title}
              </Text>
              {subtitle ? (
                <Text maxFontSizeMultiplier={1.5} className="text-secondary">
                  {subtitle}
                </Text>
              ) : null}
            </View>
            <IconButton icon={X} label={t('common.close')} onPress={onClose} />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/** A bottom sheet that fits its content and scrolls when that is too tall. */
export function Sheet(props: SheetProps): ReactElement | null {
  // The sheet stays mounted after `isOpen` turns false, until its closing animation ends.
  const [isMounted, setIsMounted] = useState(false);
  if (props.isOpen && !isMounted) setIsMounted(true);
  if (!isMounted) return null;
  return (
    <PresentedSheet
      {...props}
      onDismiss={() => {
        props.onClose();
        setIsMounted(false);
      }}
    />
  );
}
