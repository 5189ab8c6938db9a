import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { ListRow } from '@/components/ui/ListRow';
import { useTheme } from '@/contexts/ThemeContext';
import { useSetting } from '@/hooks/use-setting';
import { t } from '@/locales/i18n';

/** The whole row is the switch; the native control only shows its state. */
export function WifiOnlyRow(): ReactNode {
  const { colors } = useTheme();
  const [wifiOnly, setWifiOnly] = useSetting('wifiOnly');
  return (
    <ListRow
      role="switch"
      aria-checked={wifiOnly}
      title={t('settings.wifiOnly')}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={wifiOnly}
            thumbColor={colors.switchThumb}
            trackColor={{ false: colors.track, true: colors.accent }}
          />
        </View>
      }
      onPress={() => setWifiOnly(!wifiOnly)}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
