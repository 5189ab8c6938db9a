import { useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from '@/components/layout/Screen';
import { MiniPlayer } from '@/components/playback/MiniPlayer';
import { IconButton } from '@/components/ui/IconButton';
import { useBottomInset } from '@/contexts/BottomInsetContext';
import { useEntitlement } from '@/contexts/EntitlementContext';
import { usePopOnBlur } from '@/hooks/use-pop-on-blur';
import { createStyleSheets, useStyles } from '@/hooks/use-styles';
import type { Poem, Section } from '@/lib/book/book-package';
import { t } from '@/locales/i18n';
import { CONTENT_COLUMN, RADIUS, SPACING } from '@/theme/tokens';
import { Benefits } from './Benefits';
import { FeaturedPoems } from './FeaturedPoems';
import { PurchaseActions } from './PurchaseActions';
import { PurchaseSuccess } from './PurchaseSuccess';
import { UnlockCover } from './UnlockCover';

interface UnlockProps {
  section: Section;
  poem?: Poem;
  /** Called after the success state has been shown. */
  onContinue(): void;
}

/** The offer scrolls. Close, Buy and Restore stay in view. */
export function Unlock({ section, poem, onContinue }: UnlockProps): ReactNode {
  const styles = useStyles(styleSheets);
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { full } = useEntitlement();
  const name = poem?.name ?? section.title;
  // A refund locks every paid screen in the stack. Only the top one stays.
  usePopOnBlur();
  return (
    <Screen
      isFullWidth
      header={<View style={[styles.statusBar, { height: insets.top }]} />}
      footer={
        <View style={[styles.column, { paddingBottom: insets.bottom }]}>
          {!full && <PurchaseActions />}
          <MiniPlayer />
        </View>
      }
    >
      <StatusBar style="light" />
      <View style={styles.close}>
        <IconButton
          icon="close"
          color="onCover"
          label={t('common.close')}
          onPress={() => navigation.goBack()}
        />
      </View>
      <ScrollView bounces={false} contentContainerStyle={styles.page}>
        <UnlockCover subtitle={t(full ? 'unlock.unlockedName' : 'unlock.lockedName', { name })} />
        {full ? (
          <PurchaseSuccess onContinue={onContinue} />
        ) : (
          <View style={[styles.column, styles.offer]}>
            <FeaturedPoems section={section} excludedPoem={poem} />
            <Benefits />
          </View>
        )}
        <SnackbarSpacer />
      </ScrollView>
    </Screen>
  );
}

function SnackbarSpacer(): ReactNode {
  return <View style={{ height: useBottomInset() }} />;
}

const styleSheets = createStyleSheets((colors) => ({
  statusBar: { backgroundColor: colors.cover },
  close: {
    position: 'absolute',
    top: SPACING.xs,
    start: SPACING.xs,
    zIndex: 1,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.cover,
  },
  page: { flexGrow: 1 },
  column: { ...CONTENT_COLUMN, maxWidth: 560 },
  offer: { gap: SPACING.lg, padding: SPACING.lg },
}));
