import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import appConfig from '@/app.json';
import { Screen } from '@/components/layout/Screen';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Cover } from '@/components/ui/Cover';
import { Header } from '@/components/ui/Header';
import { Heading } from '@/components/ui/Heading';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { useBook } from '@/contexts/BookContext';
import { t } from '@/locales/i18n';
import { joinLabels } from '@/locales/labels';
import { localizeDigits } from '@/locales/numbers';
import { SPACING } from '@/theme/tokens';

export function AboutScreen(): ReactNode {
  const book = useBook();
  const reciters = new Set(book.audioTracks.map((track) => track.reciter));
  const versions = t('about.versions', {
    app: localizeDigits(appConfig.expo.version),
    content: book.version,
  });
  return (
    <Screen header={<Header title={t('about.title')} />}>
      <ScrollPage>
        <View style={styles.cover}>
          <Cover title={t('common.appName')} subtitle={versions} />
        </View>
        <Topic title={t('about.bookTitle')} text={t('about.book')} />
        <Topic title={t('about.textTitle')} text={t('about.text')} />
        <Topic title={t('about.glossaryTitle')} text={t('about.glossary')} />
        {reciters.size > 0 && (
          <Topic title={t('about.recitersTitle')} text={joinLabels(...reciters)} />
        )}
        <Topic title={t('about.fontsTitle')} text={t('about.fonts')} />
        <Topic title={t('about.privacyTitle')} text={t('about.privacy')} />
      </ScrollPage>
    </Screen>
  );
}

function Topic({ title, text }: { title: string; text: string }): ReactNode {
  return (
    <>
      <Heading title={title} />
      <Card style={styles.topic}>
        <AppText>{text}</AppText>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  cover: { marginTop: SPACING.lg },
  topic: { padding: SPACING.lg },
});
