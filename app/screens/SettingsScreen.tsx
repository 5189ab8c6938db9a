import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { ScreenProps } from '@/app/routes';
import { DisclosureIcon } from '@/components/book/DisclosureIcon';
import { Screen } from '@/components/layout/Screen';
import { ClearProgressRow, ClearProgressSheet } from '@/components/settings/ClearProgress';
import { FontPicker } from '@/components/settings/FontPicker';
import { FontSizeControl } from '@/components/settings/FontSizeControl';
import { MeaningFontControl } from '@/components/settings/MeaningFontControl';
import { RestoreRow } from '@/components/settings/RestoreRow';
import { SwitchRow } from '@/components/settings/SwitchRow';
import { ThemePicker } from '@/components/settings/ThemePicker';
import { VersePreview } from '@/components/settings/VersePreview';
import { Card } from '@/components/ui/Card';
import { Header } from '@/components/ui/Header';
import { Heading } from '@/components/ui/Heading';
import { ListRow } from '@/components/ui/ListRow';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { t } from '@/locales/i18n';
import { SPACING } from '@/theme/tokens';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Screen
      header={<Header title={t('settings.title')} />}
      sheet={isConfirming && <ClearProgressSheet onClose={() => setIsConfirming(false)} />}
    >
      <ScrollPage>
        <Heading title={t('settings.appearance')} />
        <ThemePicker />
        {/* Above the previews, whose growth would otherwise move its buttons. */}
        <Card style={styles.fontSize}>
          <FontSizeControl />
        </Card>

        <Heading title={t('settings.verseFont')} />
        <Card isLast={false} style={styles.verseFont}>
          <VersePreview />
          <FontPicker setting="verseFont" />
        </Card>
        <Card isFirst={false}>
          <MeaningFontControl />
        </Card>

        <Heading title={t('settings.recitations')} />
        <Card isLast={false}>
          <SwitchRow setting="autoAdvance" />
        </Card>
        <Card isFirst={false}>
          <SwitchRow setting="wifiOnly" />
        </Card>

        <Heading title={t('settings.app')} />
        <Card isLast={false}>
          <RestoreRow />
        </Card>
        <Card isFirst={false} isLast={false}>
          <ClearProgressRow onPress={() => setIsConfirming(true)} />
        </Card>
        <Card isFirst={false}>
          <ListRow
            title={t('about.title')}
            trailing={<DisclosureIcon />}
            onPress={() => navigation.navigate('About')}
          />
        </Card>
      </ScrollPage>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fontSize: { marginTop: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  verseFont: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
