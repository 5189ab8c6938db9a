import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FONT_SETTINGS, FontPicker, type FontSetting } from '@/components/settings/FontPicker';
import { FontSizeControl } from '@/components/settings/FontSizeControl';
import { ThemePicker } from '@/components/settings/ThemePicker';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { t } from '@/locales/i18n';
import { SPACING } from '@/theme/tokens';

/** Both font settings share one grid, so the sheet fits a small phone and its height never changes. */
export function AppearanceSheet({ onClose }: { onClose(): void }): ReactNode {
  const [fontSetting, setFontSetting] = useState<FontSetting>('verseFont');
  return (
    <Sheet title={t('reader.appearance')} hasClearBackdrop onClose={onClose}>
      <View style={styles.controls}>
        <ThemePicker />
        <FontSizeControl isSingleRow />
        <SegmentedControl
          options={FONT_SETTINGS}
          selectedOption={fontSetting}
          getLabel={(setting) => t(`settings.${setting}`)}
          onSelect={setFontSetting}
        />
        <FontPicker setting={fontSetting} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm },
});
