import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useUserData } from '@/contexts/UserDataContext';
import { createStyleSheets, useStyles } from '@/hooks/use-styles';
import { t } from '@/locales/i18n';
import { SPACING } from '@/theme/tokens';

/** Teaches the tap and the long press, once: it stays until it is dismissed or unmounted. */
export function ReaderHint(): ReactNode {
  const styles = useStyles(styleSheets);
  const { hasSeenReaderHint } = useUserData();
  const [isVisible, setIsVisible] = useState(() => !hasSeenReaderHint.getState());

  useEffect(() => hasSeenReaderHint.replaceState(true), [hasSeenReaderHint]);

  if (!isVisible) return null;
  return (
    <View style={styles.hint}>
      <AppText variant="detail" maxFontScale={1.5} style={styles.message}>
        {t('reader.hint')}
      </AppText>
      <Button variant="plain" label={t('reader.dismissHint')} onPress={() => setIsVisible(false)} />
    </View>
  );
}

const styleSheets = createStyleSheets((colors) => ({
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: SPACING.lg,
    paddingVertical: SPACING.sm,
    backgroundColor: colors.highlight,
  },
  message: { flex: 1 },
}));
