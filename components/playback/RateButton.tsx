import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Control } from '@/components/ui/Control';
import { useSetting } from '@/hooks/use-setting';
import { createStyleSheets, useStyles } from '@/hooks/use-styles';
import { getNextPlaybackRate } from '@/lib/settings/settings';
import { t } from '@/locales/i18n';
import { RADIUS, SPACING } from '@/theme/tokens';

export function RateButton(): ReactNode {
  const styles = useStyles(styleSheets);
  const [rate, setRate] = useSetting('playbackRate');
  return (
    <Control
      label={t('playback.rateLabel')}
      aria-valuetext={t('playback.rateValue', { rate })}
      onPress={() => setRate(getNextPlaybackRate(rate))}
      style={styles.button}
    >
      <View style={styles.pill}>
        <AppText variant="label" isCompact>
          {t('playback.rate', { rate })}
        </AppText>
      </View>
    </Control>
  );
}

const styleSheets = createStyleSheets((colors) => ({
  button: { justifyContent: 'center' },
  pill: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 48,
    minHeight: 32,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceMuted,
  },
}));
