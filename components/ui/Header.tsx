import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFontScale } from '@/contexts/FontScaleContext';
import { createStyleSheets, useStyles } from '@/hooks/use-styles';
import { t } from '@/locales/i18n';
import { COMPACT_FONT_SCALE, CONTENT_COLUMN, SIZE, SPACING } from '@/theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface HeaderBarProps {
  titles: ReactNode;
  /** The first screen has no Back button and no divider. */
  isRoot?: boolean;
  /** Replaces the Back button. */
  leading?: ReactNode;
  /** The action buttons. */
  children?: ReactNode;
}

interface HeaderProps extends Omit<HeaderBarProps, 'titles'> {
  title: string;
  subtitle?: string;
}

/** Includes the status bar. It does not depend on the header's content. */
export function useHeaderHeight(): number {
  return (
    useSafeAreaInsets().top +
    SIZE.header * Math.min(Math.max(useFontScale(), 1), COMPACT_FONT_SCALE)
  );
}

export function Header({ title, subtitle, ...barProps }: HeaderProps): ReactNode {
  const titles = (
    <>
      <AppText role="heading" variant={barProps.isRoot ? 'headline' : 'title'} isCompact>
        {title}
      </AppText>
      {subtitle !== undefined && (
        <AppText variant="caption" color="textSubtle" isCompact>
          {subtitle}
        </AppText>
      )}
    </>
  );
  return <HeaderBar titles={titles} {...barProps} />;
}

export function HeaderBar({
  titles,
  isRoot = false,
  leading,
  children,
}: HeaderBarProps): ReactNode {
  const styles = useStyles(styleSheets);
  const insets = useSafeAreaInsets();
  const height = useHeaderHeight();
  return (
    <View style={[{ height, paddingTop: insets.top }, !isRoot && styles.divider]}>
      <View style={styles.row}>
        {!isRoot && (leading ?? <BackButton />)}
        <View style={[styles.titles, isRoot && styles.rootTitles]}>{titles}</View>
        {children}
      </View>
    </View>
  );
}

function BackButton(): ReactNode {
  const navigation = useNavigation();
  return (
    <IconButton icon="arrow-forward" label={t('common.back')} onPress={() => navigation.goBack()} />
  );
}

const styleSheets = createStyleSheets((colors) => ({
  divider: { borderBottomWidth: 1, borderColor: colors.divider },
  row: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    flex: 1,
    paddingHorizontal: SPACING.xs,
  },
  titles: { flex: 1, paddingEnd: SPACING.xs },
  rootTitles: { paddingStart: SPACING.md },
}));
