import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Circle } from '@/components/ui/Circle';
import { Control } from '@/components/ui/Control';
import { Icon } from '@/components/ui/Icon';
import { useBook } from '@/contexts/BookContext';
import { useResumePosition, useUnfinishedPosition } from '@/hooks/use-access';
import { formatCoupletNumber, formatPoemLocation } from '@/lib/book/book-labels';
import { isSamePosition } from '@/lib/reading/reading-position';
import { t } from '@/locales/i18n';
import { joinLabels } from '@/locales/labels';
import { SIZE, SPACING } from '@/theme/tokens';
import { UnfinishedRow } from './UnfinishedRow';

export function ContinueCard(): ReactNode {
  const navigation = useNavigation();
  const book = useBook();
  const position = useResumePosition();
  const unfinished = useUnfinishedPosition();
  if (!position) return null;
  const { poemId, coupletIndex } = position;
  const poem = book.getPoem(poemId);
  const location = joinLabels(formatPoemLocation(book, poem), formatCoupletNumber(coupletIndex));
  return (
    <Card style={styles.card}>
      <Control
        label={joinLabels(t('home.continueReading'), poem.name, location)}
        onPress={() => navigation.navigate('Reader', { poemId, coupletIndex })}
        style={styles.row}
      >
        <View style={styles.text}>
          <AppText variant="captionStrong" color="accentText">
            {t('home.continueReading')}
          </AppText>
          <AppText variant="bodyStrong">{poem.name}</AppText>
          <AppText variant="caption" color="textSubtle">
            {location}
          </AppText>
        </View>
        <Circle size={SIZE.touchTarget} color="accent">
          <Icon name="arrow-back" size={22} color="onAccent" />
        </Circle>
      </Control>
      {unfinished && !isSamePosition(unfinished, position) && (
        <UnfinishedRow position={unfinished} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.lg },
  text: { flex: 1 },
});
