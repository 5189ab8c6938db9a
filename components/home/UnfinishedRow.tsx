import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { DisclosureIcon } from '@/components/book/DisclosureIcon';
import { AppText } from '@/components/ui/AppText';
import { Control } from '@/components/ui/Control';
import { Icon } from '@/components/ui/Icon';
import { useBook } from '@/contexts/BookContext';
import { createStyleSheets, useStyles } from '@/hooks/use-styles';
import { formatCoupletNumber } from '@/lib/book/book-labels';
import type { ReadingPosition } from '@/lib/reading/reading-position';
import { t } from '@/locales/i18n';
import { joinLabels } from '@/locales/labels';
import { SIZE, SPACING } from '@/theme/tokens';

export function UnfinishedRow({ position }: { position: ReadingPosition }): ReactNode {
  const styles = useStyles(styleSheets);
  const navigation = useNavigation();
  const { poemId, coupletIndex } = position;
  const poem = useBook().getPoem(poemId);
  const label = joinLabels(
    t('home.unfinished', { poem: poem.name }),
    formatCoupletNumber(coupletIndex),
  );
  return (
    <Control
      label={label}
      onPress={() => navigation.navigate('Reader', { poemId })}
      style={styles.row}
    >
      <Icon name="bookmark" size={16} color="accentIcon" />
      <AppText variant="detail" color="textMuted" style={styles.label}>
        {label}
      </AppText>
      <DisclosureIcon size={16} />
    </Control>
  );
}

const styleSheets = createStyleSheets((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZE.button,
    marginHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  label: { flex: 1 },
}));
