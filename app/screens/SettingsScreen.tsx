import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ScreenProps } from '@/app/routes';
import { CoupletQuote } from '@/components/book/CoupletQuote';
import { DisclosureIcon } from '@/components/book/DisclosureIcon';
import { Screen } from '@/components/layout/Screen';
import { FontPicker } from '@/components/settings/FontPicker';
import { FontSizeControl } from '@/components/settings/FontSizeControl';
import { MeaningFontControl } from '@/components/settings/MeaningFontControl';
import { RestoreRow } from '@/components/settings/RestoreRow';
import { ThemePicker } from '@/components/settings/ThemePicker';
import { WifiOnlyRow } from '@/components/settings/WifiOnlyRow';
import { Card } from '@/components/ui/Card';
import { Header } from '@/components/ui/Header';
import { Heading } from '@/components/ui/Heading';
import { ListRow } from '@/components/ui/ListRow';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { useBook } from '@/contexts/BookContext';
import { t } from '@/locales/i18n';
import { SPACING } from '@/theme/tokens';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const [previewCouplet] = useBook().couplets;
  return (
    <Screen header={<Header title={t('settings.title')} />}>
      <ScrollPage>
        <Heading title={t('settings.theme')} />
        <ThemePicker />

        <Heading title={t('settings.verseFont')} />
        <Card style={styles.verseFont}>
          {previewCouplet && <CoupletQuote couplet={previewCouplet} />}
          <FontPicker setting="verseFont" />
        </Card>
        <Card isLast={false}>
          <MeaningFontControl />
        </Card>
        <Card isFirst={false} style={styles.fontSize}>
          <FontSizeControl />
        </Card>

        <Heading title={t('settings.downloadsAndPurchase')} />
        <Card isLast={false}>
          <WifiOnlyRow />
        </Card>
        <Card isFirst={false} isLast={false}>
          <RestoreRow />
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
  verseFont: { gap: SPACING.md, marginBottom: SPACING.md, padding: SPACING.lg },
  fontSize: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
