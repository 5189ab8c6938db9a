import NativeSlider, { type SliderProps as NativeProps } from '@react-native-community/slider';
import { type ReactNode, useEffect, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import { DOUBLE_TAP_INTERVAL_MS } from '@/lib/input/double-tap-filter';
import { SIZE } from '@/theme/tokens';
import { Adjustable, type AdjustableProps } from './Adjustable';

interface SliderProps extends AdjustableProps, Omit<NativeProps, 'ref'> {
  direction: 'rtl' | 'ltr';
}

export function Slider({
  label,
  valueText,
  onAdjust,
  direction,
  ...sliderProps
}: SliderProps): ReactNode {
  const { colors } = useTheme();
  const acceptsTouches = useAcceptsTouches();
  return (
    <Adjustable label={label} valueText={valueText} onAdjust={onAdjust} style={styles.container}>
      <View aria-hidden collapsable={false} style={!acceptsTouches && styles.inert}>
        <NativeSlider
          // The native slider is right-to-left, like the app.
          inverted={direction === 'ltr'}
          // The library's browser build draws by `dir` but maps touches by `inverted` alone.
          {...Platform.select({ web: { dir: direction, inverted: direction === 'rtl' } })}
          tapToSeek
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.track}
          thumbTintColor={colors.accent}
          style={styles.slider}
          {...sliderProps}
        />
      </View>
    </Adjustable>
  );
}

/**
 * False during the double-tap interval after mounting. A slider can replace the button that was just
 * pressed, and its native view handles a touch before the double-tap filter could reject it.
 */
function useAcceptsTouches(): boolean {
  const [acceptsTouches, setAcceptsTouches] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setAcceptsTouches(true), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);
  return acceptsTouches;
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  inert: { pointerEvents: 'none' },
  slider: { height: SIZE.touchTarget },
});
