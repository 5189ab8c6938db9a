import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type ReactNode, useRef } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackHandler } from '@/hooks/use-back-handler';
import { createStyleSheets, useStyles } from '@/hooks/use-styles';
import { t } from '@/locales/i18n';
import {
  FLOATING_SHADOW,
  MOTION_DURATION_MS,
  OPACITY,
  RADIUS,
  SIZE,
  SPACING,
} from '@/theme/tokens';
import type { FontStyle } from '@/theme/typography';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

const ANIMATION_CONFIG = { duration: MOTION_DURATION_MS, easing: Easing.out(Easing.exp) };

interface SheetProps {
  title: string;
  titleFont?: FontStyle;
  /** Keeps the upper part of the screen visible and undimmed, so that changes to it can be seen. */
  hasClearBackdrop?: boolean;
  /** Called after the closing animation. The parent then unmounts the sheet. */
  onClose(): void;
  children: ReactNode;
}

/** Opens when mounted. Pass it to `Screen` as `sheet`. */
export function Sheet({
  title,
  titleFont,
  hasClearBackdrop = false,
  onClose,
  children,
}: SheetProps): ReactNode {
  const styles = useStyles(styleSheets);
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const sheetRef = useRef<BottomSheet>(null);

  function closeSheet(): void {
    sheetRef.current?.close();
  }

  useBackHandler(closeSheet);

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
      animationConfigs={ANIMATION_CONFIG}
      maxDynamicContentSize={height * (hasClearBackdrop ? 0.6 : 0.85)}
      backdropComponent={hasClearBackdrop ? ClearBackdrop : Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      style={{ marginHorizontal: Math.max(0, (width - SIZE.maxContentWidth) / 2) }}
      onClose={onClose}
    >
      <BottomSheetScrollView>
        <View
          role="dialog"
          onAccessibilityEscape={closeSheet}
          style={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
        >
          <View style={styles.titleRow}>
            <AppText role="heading" variant={titleFont ?? 'title'} style={styles.title}>
              {title}
            </AppText>
            <IconButton icon="close" isFilled label={t('common.close')} onPress={closeSheet} />
          </View>
          {children}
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
  return <View style={[style, useStyles(styleSheets).background]} />;
}

function Handle(): ReactNode {
  return <View style={useStyles(styleSheets).handle} />;
}

const styleSheets = createStyleSheets((colors) => ({
  background: {
    borderTopStartRadius: RADIUS.sheet,
    borderTopEndRadius: RADIUS.sheet,
    backgroundColor: colors.surfaceRaised,
    boxShadow: FLOATING_SHADOW,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: SPACING.md,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.track,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.xl },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
}));
