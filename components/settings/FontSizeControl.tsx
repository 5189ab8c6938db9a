import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Slider } from '@/components/ui/Slider';
import { useSetting } from '@/hooks/use-setting';
import { MAX_FONT_SIZE, MIN_FONT_SIZE } from '@/lib/settings/settings';
import { t } from '@/locales/i18n';
import { formatNumber } from '@/locales/numbers';
import { SPACING } from '@/theme/tokens';

export function FontSizeControl({ isSingleRow = false }: { isSingleRow?: boolean }): ReactNode {
  const [fontSize, setFontSize] = useSetting('fontSize');

  function changeFontSize(size: number): void {
    setFontSize(Math.min(Math.max(Math.round(size), MIN_FONT_SIZE), MAX_FONT_SIZE));
  }

  return (
    <View style={isSingleRow && styles.row}>
      <View aria-hidden style={[styles.row, styles.labels]}>
        <AppText isCompact={isSingleRow}>
          {t(isSingleRow ? 'settings.fontSizeShort' : 'settings.fontSize')}
        </AppText>
        <AppText color="textSubtle" isCompact={isSingleRow}>
          {formatNumber(fontSize)}
        </AppText>
      </View>
      <View style={[styles.row, isSingleRow && styles.stepper]}>
        <IconButton
          icon="remove"
          isFilled
          label={t('settings.decreaseFontSize')}
          disabled={fontSize === MIN_FONT_SIZE}
          onPress={() => changeFontSize(fontSize - 1)}
        />
        <Slider
          label={t('settings.fontSize')}
          valueText={formatNumber(fontSize)}
          direction="rtl"
          value={fontSize}
          minimumValue={MIN_FONT_SIZE}
          maximumValue={MAX_FONT_SIZE}
          step={1}
          onValueChange={changeFontSize}
          onSlidingComplete={changeFontSize}
          onAdjust={(step) => changeFontSize(fontSize + step)}
        />
        <IconButton
          icon="add"
          isFilled
          label={t('settings.increaseFontSize')}
          disabled={fontSize === MAX_FONT_SIZE}
          onPress={() => changeFontSize(fontSize + 1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  // In a single row, `minWidth` keeps the buttons still as the digits change.
  labels: { justifyContent: 'space-between', minWidth: 72 },
  stepper: { flex: 1 },
});
