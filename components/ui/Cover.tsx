import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { createStyleSheets, useStyles } from '@/hooks/use-styles';
import { COMPACT_FONT_SCALE, RADIUS, SPACING } from '@/theme/tokens';
import { AppText } from './AppText';
import { Medallion } from './Medallion';

const MIN_LARGE_TITLE_WIDTH = 360;

interface CoverProps {
  title: string;
  subtitle: string;
}

export function Cover({ title, subtitle }: CoverProps): ReactNode {
  const styles = useStyles(styleSheets);
  const isLarge = useWindowDimensions().width >= MIN_LARGE_TITLE_WIDTH;
  return (
    <View style={styles.cover}>
      <View style={styles.frame}>
        <View style={styles.titles}>
          <AppText
            role="heading"
            variant={isLarge ? 'bookTitle' : 'poemTitle'}
            color="onCover"
            maxFontScale={1}
            isCentered
          >
            {title}
          </AppText>
          <AppText
            variant="caption"
            color="coverAccent"
            maxFontScale={COMPACT_FONT_SCALE}
            isCentered
          >
            {subtitle}
          </AppText>
        </View>
        <Medallion height={isLarge ? 148 : 120} />
      </View>
    </View>
  );
}

const styleSheets = createStyleSheets((colors) => ({
  cover: { padding: SPACING.sm, borderRadius: RADIUS.cover, backgroundColor: colors.cover },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    padding: SPACING.xs,
    borderWidth: 1,
    borderColor: colors.coverBorder,
    borderRadius: RADIUS.card,
  },
  titles: { flexShrink: 1, paddingBottom: SPACING.md },
}));
