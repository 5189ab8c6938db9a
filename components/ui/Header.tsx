import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleSheets, useStyles } from '@/hooks/use-styles';
import { t } from '@/locales/i18n';
import { CONTENT_COLUMN, SIZE, SPACING } from '@/theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** The first screen has no Back button and no divider. */
  isRoot?: boolean;
  /** Replaces the Back button. */
  leading?: ReactNode;
  /** The action buttons. */
  children?: ReactNode;
}

export function Header({
  title,
  subtitle,
  isRoot = false,
  leading,
  children,
}: HeaderProps): ReactNode {
  const styles = useStyles(styleSheets);
  const insets = useSafeAreaInsets();
  return (
    <View style={[{ paddingTop: insets.top }, !isRoot && styles.divider]}>
      <View style={styles.row}>
        {!isRoot && (leading ?? <BackButton />)}
        <View style={[styles.titles, isRoot && styles.rootTitles]}>
          <AppText role="heading" variant={isRoot ? 'headline' : 'title'} isCompact>
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="caption" color="textSubtle" isCompact>
              {subtitle}
            </AppText>
          )}
        </View>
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
    minHeight: SIZE.header,
    paddingHorizontal: SPACING.xs,
  },
  titles: { flex: 1, paddingEnd: SPACING.sm },
  rootTitles: { paddingStart: SPACING.md },
}));
