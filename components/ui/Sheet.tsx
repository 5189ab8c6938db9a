import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackHandler } from '@/hooks/use-back-handler';
import { useStyles } from '@/hooks/use-styles';
import { t } from '@/locales/i18n';
import { OPACITY, SIZE, SPACING } from '@/theme/tokens';
import { SheetHeader } from './SheetHeader';
import { SHEET_ANIMATION, sheetStyleSheets } from './sheet-style';

/** The largest fraction of the window's height that a sheet covers. */
export const MAX_SHEET_FRACTION = { dimBackdrop: 0.85, clearBackdrop: 0.6 };

interface SheetProps {
  title: string;
  /** Keeps the upper part of the screen visible and undimmed, so that changes to it can be seen. */
  hasClearBackdrop?: boolean;
  /** Called after the closing animation. The parent then unmounts the sheet. */
  onClose(): void;
  children: ReactNode;
}

/** A modal sheet as tall as its content. It opens when mounted. Pass it to `Screen` as `sheet`. */
export function Sheet({
  title,
  hasClearBackdrop = false,
  onClose,
  children,
}: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const sheetRef = useRef<BottomSheet>(null);
  const [isClosing, setIsClosing] = useState(false);
  const closeSheet = (): void => setIsClosing(true);
  const handleClosed = useEffectEvent(onClose);
  useBackHandler(closeSheet);

  useEffect(() => {
    if (!isClosing) return;
    sheetRef.current?.close();
    // The library never calls onClose for a sheet that has not opened.
    const timer = setTimeout(() => handleClosed(), SHEET_ANIMATION.duration);
    return () => clearTimeout(timer);
  }, [isClosing]);

  return (
    <BottomSheet
      ref={sheetRef}
      // The default merges the content into one element with an English label.
      accessible={false}
      accessibilityLabel={null}
      accessibilityRole={null}
      enablePanDownToClose
      // A horizontal drag belongs to a slider in the content.
      activeOffsetY={[-SPACING.md, SPACING.md]}
      animationConfigs={SHEET_ANIMATION}
      maxDynamicContentSize={
        height *
        (hasClearBackdrop ? MAX_SHEET_FRACTION.clearBackdrop : MAX_SHEET_FRACTION.dimBackdrop)
      }
      backdropComponent={hasClearBackdrop ? ClearBackdrop : Backdrop}
      backgroundComponent={Background}
      handleComponent={null}
      style={{ marginHorizontal: Math.max(0, (width - SIZE.maxContentWidth) / 2) }}
      onClose={onClose}
    >
      <BottomSheetScrollView>
        <View role="dialog" onAccessibilityEscape={closeSheet}>
          <SheetHeader title={title} onClose={closeSheet} />
          <View style={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}>
            {children}
          </View>
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

function Backdrop(props: BottomSheetBackdropProps & { opacity?: number }): ReactNode {
  return (
    <BottomSheetBackdrop
      accessibilityLabel={t('common.back')}
      accessibilityHint={t('common.close')}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={OPACITY.backdrop}
      {...props}
    />
  );
}

function ClearBackdrop(props: BottomSheetBackdropProps): ReactNode {
  // iOS delivers no touches to a fully transparent view.
  return <Backdrop {...props} opacity={0.05} />;
}

function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, useStyles(sheetStyleSheets).surface]} />;
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.xl, paddingTop: SPACING.sm },
});
