import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAndroidBackButton } from '@shared/hooks';
import { useTheme } from '@shared/theme';

import { SheetLayer, useSheetLayer } from './SheetLayer';
import { Text } from './Text';

const MIN_BACKDROP_HEIGHT = 48;

function SheetBackdrop({ style, ...props }: BottomSheetBackdropProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.62}
      accessibilityLabel={t('actions.close')}
      accessibilityHint=""
      style={[style, { backgroundColor: colors.scrim }]}
    />
  );
}

function SheetHandle(): ReactElement {
  return (
    <View className="items-center pb-3 pt-2.5">
      <View className="h-1 w-10 rounded-full bg-outline" />
    </View>
  );
}

interface SheetProps {
  isOpen: boolean;
  /** Called when the user dismisses the sheet. It must set `isOpen` to false. */
  onClose: () => void;
  /** The accessible name, also shown as a heading unless `isTitleHidden`. */
  title: string;
  isTitleHidden?: boolean;
  children: ReactNode;
}

/** A modal bottom sheet as tall as its content. Text entry belongs on a screen instead. */
export function Sheet(props: SheetProps): ReactElement | null {
  // Most sheets are never opened, so none mounts or renders with its screen until it is.
  const [hasOpened, setHasOpened] = useState(false);
  if (props.isOpen && !hasOpened) setHasOpened(true);
  return hasOpened ? <MountedSheet {...props} /> : null;
}

function MountedSheet({
  isOpen,
  onClose,
  title,
  isTitleHidden = false,
  children,
}: SheetProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);
  const sheetId = useSheetLayer(isOpen);

  // The last open content stays on screen during the closing animation.
  const [content, setContent] = useState({ title, children });
  if (isOpen && (content.children !== children || content.title !== title)) {
    setContent({ title, children });
  }

  useAndroidBackButton(isOpen, onClose);
  useEffect(() => {
    if (isOpen) {
      Keyboard.dismiss();
      modalRef.current?.present();
    } else if (isPresentedRef.current) {
      modalRef.current?.dismiss();
    }
    isPresentedRef.current = isOpen;
  }, [isOpen]);

  function handleDismiss(): void {
    if (isPresentedRef.current) {
      isPresentedRef.current = false;
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      stackBehavior="push"
      onDismiss={handleDismiss}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      maxDynamicContentSize={windowHeight - insets.top - MIN_BACKDROP_HEIGHT}
      backdropComponent={SheetBackdrop}
      handleComponent={SheetHandle}
      backgroundComponent={null}
      style={{ backgroundColor: colors.card, borderTopLeftRadius: 28, borderTopRightRadius: 28 }}
    >
      <BottomSheetScrollView style={{ backgroundColor: colors.card }}>
        <SheetLayer
          sheetId={sheetId}
          role="dialog"
          aria-modal
          aria-label={content.title}
          onAccessibilityEscape={onClose}
          style={{ paddingBottom: insets.bottom + 16 }}
        >
          {!isTitleHidden && (
            <Text role="heading" variant="heading" className="px-5 pb-2 pt-1">
              {content.title}
            </Text>
          )}
          {content.children}
        </SheetLayer>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
