import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Medallion } from '@/components/ui/Medallion';
import { createStyleSheets, useStyles } from '@/hooks/use-styles';
import { t } from '@/locales/i18n';
import { COMPACT_FONT_SCALE, RADIUS, SPACING } from '@/theme/tokens';

const MEDALLION_HEIGHT = { min: 48, max: 300 };

/** Takes the height that the rest of the screen leaves, and fits the medallion into it. */
export function UnlockCover({ subtitle }: { subtitle: string }): ReactNode {
  const styles = useStyles(styleSheets);
  const [availableHeight, setAvailableHeight] = useState(0);
  return (
    <View style={styles.cover}>
      <View
        onLayout={(event) => setAvailableHeight(event.nativeEvent.layout.height)}
        style={styles.spacer}
      >
        {availableHeight >= MEDALLION_HEIGHT.min && (
          <View style={[StyleSheet.absoluteFill, styles.medallion]}>
            <Medallion height={availableHeight} />
          </View>
        )}
      </View>
      <AppText
        role="heading"
        variant="poemTitle"
        color="onCover"
        maxFontScale={COMPACT_FONT_SCALE}
        isCentered
      >
        {t('unlock.title')}
      </AppText>
      <AppText variant="detail" color="coverAccent" isCentered>
        {subtitle}
      </AppText>
    </View>
  );
}

const styleSheets = createStyleSheets((colors) => ({
  cover: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: SPACING.lg,
    paddingTop: SPACING.xs,
    borderBottomStartRadius: RADIUS.sheet,
    borderBottomEndRadius: RADIUS.sheet,
    backgroundColor: colors.cover,
  },
  spacer: { flexGrow: 1, maxHeight: MEDALLION_HEIGHT.max },
  medallion: { alignItems: 'center' },
}));
