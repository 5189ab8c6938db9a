import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Circle } from '@/components/ui/Circle';
import { Icon, type IconName } from '@/components/ui/Icon';
import { useBook } from '@/contexts/BookContext';
import { countPaidContent } from '@/lib/access/paid-content';
import { t } from '@/locales/i18n';
import { joinLabels } from '@/locales/labels';
import { SPACING } from '@/theme/tokens';

export function Benefits(): ReactNode {
  const { sectionCount, poemCount, coupletCount, trackCount } = countPaidContent(useBook());
  return (
    <View style={styles.list}>
      <Benefit
        icon="library-outline"
        title={t('unlock.chapters', { total: sectionCount })}
        detail={joinLabels(
          t('book.poemCount', { total: poemCount }),
          t('book.coupletCount', { total: coupletCount }),
        )}
      />
      <Benefit
        icon="book-outline"
        title={t('unlock.meanings')}
        detail={t('unlock.meaningsDetail')}
      />
      {trackCount > 0 && (
        <Benefit
          icon="headset-outline"
          title={t('unlock.recitations', { total: trackCount })}
          detail={t('unlock.recitationsDetail')}
        />
      )}
    </View>
  );
}

interface BenefitProps {
  icon: IconName;
  title: string;
  detail: string;
}

function Benefit({ icon, title, detail }: BenefitProps): ReactNode {
  return (
    <View accessible style={styles.row}>
      <Circle size={40} color="highlight">
        <Icon name={icon} size={22} color="accentText" />
      </Circle>
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="textSubtle">
          {detail}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md, paddingHorizontal: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
