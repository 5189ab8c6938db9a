import { type ReactNode, useEffect, useRef } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { createStyleSheets, useStyles } from '@/hooks/use-styles';
import { t } from '@/locales/i18n';
import { MOTION_DURATION_MS, RADIUS, SPACING } from '@/theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

export interface SheetHeaderProps {
  title: string;
  /** Buttons before Close. */
  actions?: ReactNode;
  onClose(): void;
}

/** A sheet's handle, title and Close button. The title takes a screen reader's focus on opening. */
export function SheetHeader({ title, actions, onClose }: SheetHeaderProps): ReactNode {
  const styles = useStyles(styleSheets);
  const titleRef = useRef<View>(null);

  useEffect(() => {
    // A screen reader does not focus a view that is still off screen.
    const timer = setTimeout(() => {
      if (titleRef.current) AccessibilityInfo.sendAccessibilityEvent(titleRef.current, 'focus');
    }, MOTION_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <>
      <View style={styles.handle} />
      <View style={styles.row}>
        <View ref={titleRef} accessible role="heading" style={styles.title}>
          <AppText variant="title">{title}</AppText>
        </View>
        {actions && <View style={styles.actions}>{actions}</View>}
        <IconButton icon="close" isFilled label={t('common.close')} onPress={onClose} />
      </View>
    </>
  );
}

const styleSheets = createStyleSheets((colors) => ({
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.track,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingStart: SPACING.xl,
    paddingEnd: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  title: { flex: 1 },
  actions: { flexDirection: 'row' },
}));
