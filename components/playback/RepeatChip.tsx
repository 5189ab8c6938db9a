import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Control } from '@/components/ui/Control';
import { Icon } from '@/components/ui/Icon';
import { useListeningController } from '@/contexts/PlaybackContext';
import { useRepeatedRange } from '@/hooks/use-playback';
import { createStyleSheets, useStyles } from '@/hooks/use-styles';
import { formatRange } from '@/lib/book/book-labels';
import { t } from '@/locales/i18n';
import { joinLabels } from '@/locales/labels';
import { RADIUS, SPACING } from '@/theme/tokens';
import { formatRepeatedRange } from './playback-labels';

/** Names the repeated range, if there is one. A press ends the loop. */
export function RepeatChip(): ReactNode {
  const styles = useStyles(styleSheets);
  const { clearLoop } = useListeningController();
  const range = useRepeatedRange();
  if (!range) return null;
  return (
    <Control
      label={joinLabels(t('playback.stopRepeating'), formatRange(range))}
      onPress={clearLoop}
      style={styles.button}
    >
      <View style={styles.chip}>
        <Icon name="repeat" size={16} color="accentText" />
        <AppText variant="captionStrong" color="accentText" isCompact>
          {formatRepeatedRange(range)}
        </AppText>
        <Icon name="close" size={16} color="accentText" />
      </View>
    </Control>
  );
}

const styleSheets = createStyleSheets((colors) => ({
  button: { justifyContent: 'center', paddingTop: SPACING.sm },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 30,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.highlight,
  },
}));
