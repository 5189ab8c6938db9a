import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Control } from '@/components/ui/Control';
import { useSetting } from '@/hooks/use-setting';
import { createThemedStyles, useStyles } from '@/hooks/use-styles';
import { FONT_INDEXES } from '@/lib/settings/settings';
import { t } from '@/locales/i18n';
import { joinLabels } from '@/locales/labels';
import { BOOK_FONTS } from '@/theme/fonts';
import { RADIUS, SIZE, SPACING } from '@/theme/tokens';
import { createBookStyle } from '@/theme/typography';

const NAME_SIZE = 18;

export function FontPicker({ setting }: { setting: 'verseFont' | 'meaningFont' }): ReactNode {
  const styles = useStyles(themedStyles);
  const [selectedIndex, setSelectedIndex] = useSetting(setting);
  const hasLargeText = useWindowDimensions().fontScale > 1.1;
  return (
    <View role="radiogroup" style={styles.grid}>
      {FONT_INDEXES.map((fontIndex) => {
        const font = BOOK_FONTS[fontIndex];
        const name = t(`settings.fonts.${font.id}`);
        const isSelected = fontIndex === selectedIndex;
        return (
          <Control
            key={font.id}
            role="radio"
            aria-checked={isSelected}
            label={joinLabels(t(`settings.${setting}`), name)}
            onPress={() => setSelectedIndex(fontIndex)}
            style={[styles.option, hasLargeText && styles.wide, isSelected && styles.selected]}
          >
            <AppText isCentered style={createBookStyle(font, NAME_SIZE)}>
              {name}
            </AppText>
          </Control>
        );
      })}
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  option: {
    flexGrow: 1,
    flexBasis: '21%',
    justifyContent: 'center',
    minHeight: SIZE.button,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADIUS.card,
  },
  wide: { flexBasis: '45%' },
  selected: { borderColor: colors.accentText, backgroundColor: colors.highlight },
}));
