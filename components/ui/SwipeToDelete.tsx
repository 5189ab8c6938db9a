import type { ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { createStyleSheets, useStyles } from '@/hooks/use-styles';
import { t } from '@/locales/i18n';
import { RADIUS } from '@/theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';

const DELETE_THRESHOLD = 96;

interface SwipeToDeleteProps {
  onDelete(): void;
  children: ReactNode;
}

/** A swipe to the right past the threshold deletes on release. */
export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactNode {
  const styles = useStyles(styleSheets);
  return (
    <Swipeable
      // The library's "left" is the physical left in RTL too.
      leftThreshold={DELETE_THRESHOLD}
      renderLeftActions={() => (
        <View aria-hidden style={styles.background}>
          <View style={styles.action}>
            <Icon name="trash-outline" color="onDanger" />
            <AppText variant="label" color="onDanger" isCompact>
              {t('common.delete')}
            </AppText>
          </View>
        </View>
      )}
      onSwipeableWillOpen={onDelete}
      containerStyle={styles.container}
    >
      {children}
    </Swipeable>
  );
}

const styleSheets = createStyleSheets((colors) => ({
  container: { borderRadius: RADIUS.card },
  background: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    backgroundColor: colors.danger,
  },
  action: { alignItems: 'center', width: DELETE_THRESHOLD },
}));
