import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Control } from '@/components/ui/Control';
import { useSetting } from '@/hooks/use-setting';
import { createStyleSheets, useStyles } from '@/hooks/use-styles';
import { FONT_INDEXES } from '@/lib/settings/settings';
import { t } from '@/locales/i18n';
import { joinLabels } from '@/locales/labels';
import { BOOK_FONTS } from '@/theme/fonts';
import { RADIUS, SIZE, SPACING } from '@/theme/tokens';
import { createBookStyle } from '@/theme/typography';

const NAME_SIZE = 16;
const MIN_FOUR_COLUMN_WIDTH = 320;

export const FONT_SETTINGS = ['verseFont', 'meaningFont'] as const;
export type FontSetting = (typeof FONT_SETTINGS)[number];

export function FontPicker({ setting }: { setting: FontSetting }): ReactNode {
  const styles = useStyles(styleSheets);
  const [selectedIndex, setSelectedIndex] = useSetting(setting);
  const { width, fontScale } = useWindowDimensions();
  const hasTwoColumns = width / fontScale < MIN_FOUR_COLUMN_WIDTH;
  return (
    <View style={styles.grid}>
      {FONT_INDEXES.map((fontIndex) => {
        const font = BOOK_FONTS[fontIndex];
        const name = t(`settings.fonts.${font.id}`);
        const nameStyle = createBookStyle(font, NAME_SIZE);
        const isSelected = fontIndex === selectedIndex;
        return (
          <Control
            key={font.id}
            aria-selected={isSelected}
            label={joinLabels(t(`settings.${setting}`), name)}
            onPress={() => setSelectedIndex(fontIndex)}
            style={[styles.option, hasTwoColumns && styles.wide, isSelected && styles.selected]}
          >
            <AppText isCentered variant={nameStyle} style={{ marginTop: -nameStyle.paddingTop }}>
              {name}
            </AppText>
          </Control>
        );
      })}
    </View>
  );
}

const styleSheets = createStyleSheets((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  option: {
    flexGrow: 1,
    flexBasis: '21%',
    justifyContent: 'center',
    minHeight: SIZE.button,
    borderWidth: 1,
    borderColor: colors.track,
    borderRadius: RADIUS.card,
  },
  wide: { flexBasis: '45%' },
  selected: { borderColor: colors.accentText, backgroundColor: colors.highlight },
}));
