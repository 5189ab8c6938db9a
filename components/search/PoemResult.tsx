import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { DisclosureIcon } from '@/components/book/DisclosureIcon';
import { Highlights } from '@/components/book/Highlights';
import { AppText } from '@/components/ui/AppText';
import { RowControl } from '@/components/ui/RowControl';
import { useBook } from '@/contexts/BookContext';
import { useIsPoemLocked } from '@/hooks/use-access';
import { formatPoemLocation } from '@/lib/book/book-labels';
import type { Poem } from '@/lib/book/book-package';
import { findTextHighlights } from '@/lib/search/highlight';
import { t } from '@/locales/i18n';
import { joinLabels } from '@/locales/labels';

interface PoemResultProps {
  poem: Poem;
  query: string;
  onOpen(): void;
}

/** A poem's name, summary and location, which are public. Opens the Reader at its top. */
export function PoemResult({ poem, query, onOpen }: PoemResultProps): ReactNode {
  const navigation = useNavigation();
  const location = formatPoemLocation(useBook(), poem);
  const isLocked = useIsPoemLocked(poem.id);
  const { name, summary } = poem;

  function openReader(): void {
    onOpen();
    navigation.navigate('Reader', { poemId: poem.id, lookup: { range: null } });
  }

  return (
    <RowControl
      label={joinLabels(name, summary, location, isLocked && t('common.locked'))}
      onPress={openReader}
      trailing={<DisclosureIcon isLocked={isLocked} size={16} />}
    >
      <AppText variant="bodyStrong">
        <Highlights text={name} spans={findTextHighlights(name, query, 'poem')} />
      </AppText>
      <AppText variant="detail" color="textMuted">
        <Highlights text={summary} spans={findTextHighlights(summary, query, 'poem')} />
      </AppText>
      <AppText variant="caption" color="textSubtle">
        {location}
      </AppText>
    </RowControl>
  );
}
