import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Control } from '@/components/ui/Control';
import { Icon } from '@/components/ui/Icon';
import { useBookFonts } from '@/contexts/BookFontsContext';
import { createStyleSheets, useStyles } from '@/hooks/use-styles';
import type { GlossEntry } from '@/lib/book/book-package';
import { t } from '@/locales/i18n';
import { RADIUS, SPACING } from '@/theme/tokens';

export function SenseLink({ entry }: { entry: GlossEntry }): ReactNode {
  const styles = useStyles(styleSheets);
  const navigation = useNavigation();
  const bookFonts = useBookFonts();
  const label = t('glossary.definition', { headword: entry.headword, meaning: entry.meaning });
  return (
    <Control
      label={label}
      onPress={() => navigation.dispatch(StackActions.push('GlossaryEntry', { glossId: entry.id }))}
      style={styles.link}
    >
      <AppText color="textMuted" variant={bookFonts.meaning} style={styles.label}>
        {label}
      </AppText>
      <Icon name="chevron-back" size={14} color="textSubtle" />
    </Control>
  );
}

const styleSheets = createStyleSheets((colors) => ({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surfaceMuted,
  },
  label: { flexShrink: 1 },
}));
