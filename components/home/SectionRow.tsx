import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DisclosureIcon } from '@/components/book/DisclosureIcon';
import { AppText } from '@/components/ui/AppText';
import { Circle } from '@/components/ui/Circle';
import { ListRow } from '@/components/ui/ListRow';
import { Diamond } from '@/components/ui/Ornament';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useEntitlement } from '@/contexts/EntitlementContext';
import { useProgress } from '@/contexts/ProgressContext';
import { isSectionAccessible } from '@/lib/access/access';
import { formatSectionDetail } from '@/lib/book/book-labels';
import type { Section } from '@/lib/book/book-package';
import { countFinishedPoems } from '@/lib/progress/poem-progress';
import { t } from '@/locales/i18n';
import { joinLabels } from '@/locales/labels';
import { formatNumber } from '@/locales/numbers';

export function SectionRow({ section }: { section: Section }): ReactNode {
  const navigation = useNavigation();
  const isLocked = !isSectionAccessible(section, useEntitlement());
  const isPreface = section.order === 0;
  const finishedCount = useProgress((records) => countFinishedPoems(records, section.poemIds));
  const detail = formatSectionDetail(section, finishedCount);
  return (
    <ListRow
      title={section.title}
      detail={detail}
      label={joinLabels(section.title, detail, isLocked && t('common.locked'))}
      leading={
        <Circle size={36} color={isLocked ? 'surfaceMuted' : 'highlight'}>
          {isPreface ? (
            <Diamond size={10} color="accentText" />
          ) : (
            <AppText variant="bodyStrong" color={isLocked ? 'textMuted' : 'accentText'} isCompact>
              {formatNumber(section.order)}
            </AppText>
          )}
        </Circle>
      }
      trailing={
        <>
          {finishedCount > 0 && (
            <View style={styles.progress}>
              <ProgressBar progress={finishedCount / section.poemIds.length} />
            </View>
          )}
          <DisclosureIcon isLocked={isLocked} />
        </>
      }
      onPress={() => navigation.navigate('Section', { sectionId: section.id })}
    />
  );
}

const styles = StyleSheet.create({
  progress: { width: '11%' },
});
