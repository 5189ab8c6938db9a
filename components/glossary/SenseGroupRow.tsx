import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Highlights } from '@/components/book/Highlights';
import { AppText } from '@/components/ui/AppText';
import { Control } from '@/components/ui/Control';
import { useBookFonts } from '@/contexts/BookFontsContext';
import type { SenseGroup } from '@/lib/glossary/letter-rows';
import { findHeadwordHighlights, findTextHighlights } from '@/lib/search/highlight';
import { t } from '@/locales/i18n';
import { joinLabels } from '@/locales/labels';
import { formatNumber } from '@/locales/numbers';
import { SPACING } from '@/theme/tokens';

const VOWEL_MARK_PATTERN = /[\u064b-\u0652]/g;

interface SenseGroupRowProps {
  senses: SenseGroup;
  /** Its matches are highlighted. */
  query?: string;
}

/** One headword above its numbered senses. Senses that are read differently show their own reading. */
export function SenseGroupRow({ senses, query = '' }: SenseGroupRowProps): ReactNode {
  const navigation = useNavigation();
  const bookFonts = useBookFonts();
  const firstHeadword = senses[0].headword;
  const hasOneReading = senses.every(({ headword }) => headword === firstHeadword);
  const spelling = hasOneReading ? firstHeadword : firstHeadword.replace(VOWEL_MARK_PATTERN, '');
  return (
    <View style={styles.group}>
      <AppText variant={bookFonts.listHeadword}>
        <Highlights
          text={spelling}
          spans={findHeadwordHighlights({ ...senses[0], headword: spelling }, query)}
        />
      </AppText>
      {senses.map(({ id, headword, meaning }, senseIndex) => {
        const text =
          headword === spelling ? meaning : t('glossary.definition', { headword, meaning });
        return (
          <Control
            key={id}
            label={joinLabels(headword, meaning)}
            onPress={() => navigation.navigate('GlossaryEntry', { glossId: id })}
            style={styles.sense}
          >
            <AppText variant="label" color="textSubtle" isCentered style={styles.number}>
              {formatNumber(senseIndex + 1)}
            </AppText>
            <AppText color="textMuted" variant={bookFonts.meaning} style={styles.meaning}>
              <Highlights text={text} spans={findTextHighlights(text, query)} />
            </AppText>
          </Control>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  sense: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  number: { minWidth: SPACING.md },
  meaning: { flex: 1 },
});
