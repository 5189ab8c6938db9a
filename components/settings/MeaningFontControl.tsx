import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useBook } from '@/contexts/BookContext';
import { useBookFonts } from '@/contexts/BookFontsContext';
import { useSetting } from '@/hooks/use-setting';
import { t } from '@/locales/i18n';
import { joinLabels } from '@/locales/labels';
import { BOOK_FONTS } from '@/theme/fonts';
import { SPACING } from '@/theme/tokens';
import { FontPicker } from './FontPicker';

export function MeaningFontControl(): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const [fontIndex] = useSetting('meaningFont');
  const fontName = t(`settings.fonts.${BOOK_FONTS[fontIndex].id}`);
  return (
    <>
      <ListRow
        title={t('settings.meaningFont')}
        label={joinLabels(t('settings.meaningFont'), fontName)}
        aria-expanded={isExpanded}
        trailing={
          <>
            <AppText variant="detail" color="textSubtle" isCompact>
              {fontName}
            </AppText>
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textSubtle" />
          </>
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View style={styles.picker}>
          <FontPicker setting="meaningFont" />
          <MeaningPreview />
        </View>
      )}
    </>
  );
}

/** The meaning of the book's first glossed word. */
function MeaningPreview(): ReactNode {
  const book = useBook();
  const bookFonts = useBookFonts();
  const wordRef = book.couplets.find(({ wordRefs }) => wordRefs.length > 0)?.wordRefs[0];
  if (!wordRef) return null;
  const { headword, meaning } = book.getGlossEntry(wordRef.glossId);
  return (
    <AppText color="textMuted" variant={bookFonts.meaning}>
      {t('glossary.definition', { headword, meaning })}
    </AppText>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
