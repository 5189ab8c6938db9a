import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Medallion } from '@/components/ui/Medallion';
import { createStyleSheets, useStyles } from '@/hooks/use-styles';
import { t } from '@/locales/i18n';
import { SPACING } from '@/theme/tokens';

/** Renders outside every provider, so it uses the cover's colors, which both themes share. */
export function ErrorScreen({ onRetry }: { onRetry(): void }): ReactNode {
  const styles = useStyles(styleSheets);
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <StatusBar style="light" />
      <Medallion height={160} />
      <AppText role="heading" variant="headline" color="onCover" isCentered>
        {t('crash.title')}
      </AppText>
      <AppText color="coverAccent" isCentered>
        {t('crash.message')}
      </AppText>
      <Button icon="refresh" label={t('common.retry')} onPress={onRetry} style={styles.button} />
    </ScrollView>
  );
}

const styleSheets = createStyleSheets((colors) => ({
  screen: { backgroundColor: colors.cover },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xxxl,
    paddingVertical: 64,
  },
  button: { minWidth: 200, marginTop: SPACING.md },
}));
