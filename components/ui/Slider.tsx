import NativeSlider, { type SliderProps as NativeProps } from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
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
  return (
    <Adjustable label={label} valueText={valueText} onAdjust={onAdjust} style={styles.container}>
      <View aria-hidden>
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

const styles = StyleSheet.create({
  container: { flex: 1 },
  slider: { height: SIZE.touchTarget },
});
