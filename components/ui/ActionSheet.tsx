import { type ReactNode, useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { joinLabels } from '@/locales/labels';
import { SPACING } from '@/theme/tokens';
import { AppText } from './AppText';
import { Circle } from './Circle';
import { Control } from './Control';
import { Icon, type IconName } from './Icon';
import { Sheet } from './Sheet';

export interface SheetAction {
  icon: IconName;
  label: string;
  detail?: string;
  isDestructive?: boolean;
  onPress(): void;
}

interface ActionSheetProps {
  title: string;
  actions: SheetAction[];
  /** Also called when an action is pressed. */
  onClose(): void;
}

export function ActionSheet({ title, actions, onClose }: ActionSheetProps): ReactNode {
  // The keyboard would cover the sheet.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Sheet title={title} onClose={onClose}>
      <View>
        {actions.map((action) => (
          <ActionRow
            key={action.label}
            {...action}
            onPress={() => {
              onClose();
              action.onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

function ActionRow({ icon, label, detail, isDestructive, onPress }: SheetAction): ReactNode {
  const color = isDestructive ? 'danger' : 'text';
  return (
    <Control label={joinLabels(label, detail)} onPress={onPress} style={styles.row}>
      <Circle size={40} color="surfaceMuted">
        <Icon name={icon} size={20} color={color} />
      </Circle>
      <View style={styles.text}>
        <AppText color={color}>{label}</AppText>
        {detail !== undefined && (
          <AppText variant="caption" color="textSubtle">
            {detail}
          </AppText>
        )}
      </View>
    </Control>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.sm },
  text: { flex: 1 },
});
