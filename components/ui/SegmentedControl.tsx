import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyleSheets, useStyles } from '@/hooks/use-styles';
import { RADIUS, SPACING } from '@/theme/tokens';
import { AppText } from './AppText';
import { Control } from './Control';

interface SegmentedControlProps<Option extends string> {
  options: readonly Option[];
  selectedOption: Option;
  getLabel(option: Option): string;
  onSelect(option: NoInfer<Option>): void;
}

/** The options are buttons with a selected state: VoiceOver speaks the radio role in English. */
export function SegmentedControl<Option extends string>({
  options,
  selectedOption,
  getLabel,
  onSelect,
}: SegmentedControlProps<Option>): ReactNode {
  const styles = useStyles(styleSheets);
  return (
    <View style={styles.track}>
      {options.map((option) => {
        const isSelected = option === selectedOption;
        return (
          <Control
            key={option}
            aria-selected={isSelected}
            label={getLabel(option)}
            onPress={() => onSelect(option)}
            style={styles.segment}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <AppText variant="label" color={isSelected ? 'onAccent' : 'textMuted'} isCompact>
                {getLabel(option)}
              </AppText>
            </View>
          </Control>
        );
      })}
    </View>
  );
}

const styleSheets = createStyleSheets((colors) => ({
  track: { flexDirection: 'row', borderRadius: RADIUS.pill, backgroundColor: colors.surfaceMuted },
  segment: { flexGrow: 1, padding: SPACING.xs },
  pill: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 72,
    minHeight: 36,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceMuted,
  },
  selectedPill: { backgroundColor: colors.accent },
}));
