import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { DisclosureIcon } from '@/components/book/DisclosureIcon';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Control } from '@/components/ui/Control';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useBook } from '@/contexts/BookContext';
import { useIsPoemLocked } from '@/hooks/use-access';
import { formatPoemName } from '@/lib/book/book-labels';
import type { Poem } from '@/lib/book/book-package';
import { t } from '@/locales/i18n';
import { joinLabels } from '@/locales/labels';
import { SPACING } from '@/theme/tokens';

interface PoemLink {
  name: string;
  isLocked: boolean;
  openPoem(): void;
}

/** The text link above a poem's title. */
export function PreviousPoemLink({ poem }: { poem: Poem }): ReactNode {
  const { name, isLocked, openPoem } = usePoemLink(poem);
  const title = t('reader.previousPoem');
  return (
    <Control
      label={joinLabels(title, name, isLocked && t('common.locked'))}
      onPress={openPoem}
      style={styles.previous}
    >
      <Icon name="chevron-forward" size={14} color="textSubtle" />
      <AppText variant="caption" color="textSubtle">
        {title}
      </AppText>
    </Control>
  );
}

/** The card after a poem's last couplet. */
export function NextPoemLink({ poem }: { poem: Poem }): ReactNode {
  const { name, isLocked, openPoem } = usePoemLink(poem);
  const title = t('reader.nextPoem');
  return (
    <Card>
      <ListRow
        title={title}
        detail={name}
        label={joinLabels(title, name, isLocked && t('common.locked'))}
        trailing={<DisclosureIcon isLocked={isLocked} />}
        onPress={openPoem}
      />
    </Card>
  );
}

function usePoemLink(poem: Poem): PoemLink {
  const navigation = useNavigation();
  const section = useBook().getSection(poem.sectionId);
  const isLocked = useIsPoemLocked(poem.id);

  function openPoem(): void {
    if (!navigation.isFocused()) return;
    if (isLocked) navigation.dispatch(StackActions.push('Reader', { poemId: poem.id }));
    else navigation.dispatch(StackActions.replace('Reader', { poemId: poem.id }));
  }

  return { name: joinLabels(section.label, formatPoemName(poem)), isLocked, openPoem };
}

const styles = StyleSheet.create({
  previous: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: SPACING.xs,
    marginBottom: -SPACING.xxl,
    paddingHorizontal: SPACING.lg,
    zIndex: 1,
  },
});
