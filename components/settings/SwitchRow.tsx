import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { ListRow } from '@/components/ui/ListRow';
import { useSetting } from '@/hooks/use-setting';
import { createStyleSheets, useStyles } from '@/hooks/use-styles';
import { t } from '@/locales/i18n';
import { RADIUS } from '@/theme/tokens';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const OFF_THUMB_SCALE = 0.67;
const TRACK_PADDING = 2;
const THUMB_TIMING = { duration: 150 };

/** The whole row is the switch of a boolean setting. */
export function SwitchRow({ setting }: { setting: 'autoAdvance' | 'wifiOnly' }): ReactNode {
  const [isOn, setIsOn] = useSetting(setting);
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      title={t(`settings.${setting}`)}
      trailing={<SwitchIndicator isOn={isOn} />}
      onPress={() => setIsOn(!isOn)}
    />
  );
}

/**
 * React Native's Switch cannot take the theme: on Android its white thumb overhangs a thin track
 * and blends into a white card, and on iOS the off track is the system's gray.
 */
function SwitchIndicator({ isOn }: { isOn: boolean }): ReactNode {
  const styles = useStyles(styleSheets);
  // Transforms are not mirrored in a right-to-left layout.
  const thumbTransform = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? -THUMB_TRAVEL : 0, THUMB_TIMING) },
      { scale: withTiming(isOn ? 1 : OFF_THUMB_SCALE, THUMB_TIMING) },
    ],
  }));
  return (
    <View style={[styles.track, isOn && styles.onTrack]}>
      <Animated.View style={[styles.thumb, isOn && styles.onThumb, thumbTransform]} />
    </View>
  );
}

const styleSheets = createStyleSheets((colors) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.track,
  },
  onTrack: { backgroundColor: colors.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.textSubtle,
  },
  onThumb: { backgroundColor: colors.switchThumb },
}));
