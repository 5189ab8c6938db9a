import type { ReactNode, Ref } from 'react';
import { View, type ViewProps } from 'react-native';
import { t } from '@/locales/i18n';

const ADJUST_ACTIONS = [
  { name: 'increment', label: t('common.increment') },
  { name: 'decrement', label: t('common.decrement') },
];

export interface AdjustableProps {
  label: string;
  /** What a screen reader announces as the value. */
  valueText: string;
  onAdjust(step: 1 | -1): void;
}

/** Presents a drag control to a screen reader as one element that steps up and down. */
export function Adjustable({
  label,
  valueText,
  onAdjust,
  ...viewProps
}: AdjustableProps & ViewProps & { ref?: Ref<View> }): ReactNode {
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        onAdjust(nativeEvent.actionName === 'increment' ? 1 : -1)
      }
      {...viewProps}
    />
  );
}
