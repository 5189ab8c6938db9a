import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DisclosureIcon } from '@/components/book/DisclosureIcon';
import { AppText } from '@/components/ui/AppText';
import { Control } from '@/components/ui/Control';
import { useBookFonts } from '@/contexts/BookFontsContext';
import { useFontScale } from '@/contexts/FontScaleContext';
import { createStyleSheets, useStyles } from '@/hooks/use-styles';
import type { HardWord } from '@/lib/reading/hard-words';
import { t } from '@/locales/i18n';
import { joinLabels } from '@/locales/labels';
import { RADIUS, SPACING } from '@/theme/tokens';

/** With less room beside the word, the meaning wraps below it. */
const MIN_MEANING_WIDTH_EM = 9;

interface HardWordRowProps {
  word: HardWord;
  /** Marks the tapped word, which also shows its headword with the entry's meaning. */
  isEmphasized: boolean;
}

export function HardWordRow({ word, isEmphasized }: HardWordRowProps): ReactNode {
  const styles = useStyles(styleSheets);
  const navigation = useNavigation();
  const bookFonts = useBookFonts();
  const [meaning, detail] = isEmphasized ? listEmphasizedLines(word) : [word.meaning];
  const minMeaningWidth = MIN_MEANING_WIDTH_EM * bookFonts.meaning.fontSize * useFontScale();
  const linkLabel = isEmphasized && t('reader.openInGlossary');
  return (
    <Control
      label={joinLabels(word.text, meaning, detail, linkLabel)}
      onPress={() => navigation.navigate('GlossaryEntry', { glossId: word.entry.id })}
      style={[styles.row, isEmphasized && styles.emphasized]}
    >
      <View style={styles.content}>
        <AppText variant={bookFonts.quote} color="accentText" style={styles.word}>
          {word.text}
        </AppText>
        <View style={[styles.meaning, { flexBasis: minMeaningWidth }]}>
          <AppText variant={bookFonts.meaning}>{meaning}</AppText>
          {detail !== undefined && (
            <AppText variant={bookFonts.smallMeaning} color="textMuted">
              {detail}
            </AppText>
          )}
        </View>
        {linkLabel && (
          <AppText variant="captionStrong" color="accentText">
            {linkLabel}
          </AppText>
        )}
      </View>
      <DisclosureIcon size={16} />
    </Control>
  );
}

function listEmphasizedLines({ text, wordRef, entry }: HardWord): string[] {
  const { headword, meaning } = entry;
  const definition = headword === text ? meaning : t('glossary.definition', { headword, meaning });
  return wordRef.formMeaning ? [wordRef.formMeaning, definition] : [definition];
}

const styleSheets = createStyleSheets((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
  },
  emphasized: { backgroundColor: colors.highlight },
  word: { minWidth: '23%', maxWidth: '100%' },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  // With flexShrink too, Yoga would give it a basis of 0, and it would never wrap.
  meaning: { flexGrow: 1, maxWidth: '100%' },
}));
