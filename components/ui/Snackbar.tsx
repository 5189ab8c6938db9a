import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { useAnnouncement } from '@/hooks/use-announcement';
import { createStyleSheets, useStyles } from '@/hooks/use-styles';
import { FLOATING_SHADOW, RADIUS, SPACING } from '@/theme/tokens';
import { AppText } from './AppText';
import { Control } from './Control';
import { ProgressLine } from './ProgressLine';

interface Deadline {
  timeoutMs: number;
  expiresAtMs: number;
}

interface SnackbarProps {
  message: string;
  action?: Deadline & { label: string; onPress(): void };
}

export function Snackbar({ message, action }: SnackbarProps): ReactNode {
  const styles = useStyles(styleSheets);
  useAnnouncement(message);

  return (
    <View style={styles.shadow}>
      <View style={styles.snackbar}>
        <View style={styles.row}>
          <AppText role="alert" variant="detail" color="onSnackbar" style={styles.message}>
            {message}
          </AppText>
          {action && (
            <Control label={action.label} onPress={action.onPress} style={styles.action}>
              <AppText variant="label" color="snackbarAccent">
                {action.label}
              </AppText>
            </Control>
          )}
        </View>
        {action && <Countdown timeoutMs={action.timeoutMs} expiresAtMs={action.expiresAtMs} />}
      </View>
    </View>
  );
}

function Countdown({ timeoutMs, expiresAtMs }: Deadline): ReactNode {
  const progress = useSharedValue(1);

  useEffect(() => {
    const duration = Math.max(0, expiresAtMs - Date.now());
    progress.set(duration / timeoutMs);
    progress.set(withTiming(0, { duration, easing: Easing.linear }));
  }, [progress, timeoutMs, expiresAtMs]);

  return <ProgressLine progress={progress} />;
}

const styleSheets = createStyleSheets((colors) => ({
  shadow: { borderRadius: RADIUS.card, boxShadow: FLOATING_SHADOW },
  snackbar: { overflow: 'hidden', borderRadius: RADIUS.card, backgroundColor: colors.snackbar },
  row: { flexDirection: 'row', alignItems: 'center', minHeight: 50 },
  message: { flex: 1, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  action: { justifyContent: 'center', paddingHorizontal: SPACING.lg },
}));
