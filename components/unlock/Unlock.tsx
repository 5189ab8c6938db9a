import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from '@/components/layout/Screen';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Medallion } from '@/components/ui/Medallion';
import { useBottomInset } from '@/contexts/BottomInsetContext';
import { useEntitlement } from '@/contexts/EntitlementContext';
import { usePopOnBlur } from '@/hooks/use-pop-on-blur';
import { createStyleSheets, useStyles } from '@/hooks/use-styles';
import type { Poem, Section } from '@/lib/book/book-package';
import { t } from '@/locales/i18n';
import { COMPACT_FONT_SCALE, CONTENT_COLUMN, RADIUS, SPACING } from '@/theme/tokens';
import { Benefits } from './Benefits';
import { PurchaseActions } from './PurchaseActions';
import { PurchaseSuccess } from './PurchaseSuccess';

/** The height of everything but the medallion. The medallion takes what is left, within limits. */
const TEXT_CONTENT_HEIGHT = 590;
const MEDALLION_HEIGHT = { min: 56, max: 176 };

interface UnlockProps {
  section: Section;
  poem?: Poem;
  /** Called after the success state has been shown. */
  onContinue(): void;
}

export function Unlock({ section, poem, onContinue }: UnlockProps): ReactNode {
  const styles = useStyles(styleSheets);
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { full } = useEntitlement();
  const { height } = useWindowDimensions();
  const medallionHeight = Math.min(height - TEXT_CONTENT_HEIGHT, MEDALLION_HEIGHT.max);
  // A refund locks every paid screen in the stack. Only the top one stays.
  usePopOnBlur();
  return (
    <Screen isFullWidth header={<View style={[styles.statusBar, { height: insets.top }]} />}>
      {isFocused && <StatusBar style="light" />}
      <ScrollView bounces={false} contentContainerStyle={styles.page}>
        <View style={styles.hero}>
          {medallionHeight >= MEDALLION_HEIGHT.min && <Medallion height={medallionHeight} />}
          <AppText
            role="heading"
            variant="poemTitle"
            color="onCover"
            maxFontScale={COMPACT_FONT_SCALE}
            isCentered
          >
            {t('unlock.title')}
          </AppText>
          <AppText variant="detail" color="coverAccent" isCentered>
            {t(full ? 'unlock.sectionOpened' : 'unlock.section', {
              section: poem?.name ?? section.title,
            })}
          </AppText>
          <View style={styles.close}>
            <IconButton
              icon="close"
              color="onCover"
              label={t('common.close')}
              onPress={() => navigation.goBack()}
            />
          </View>
        </View>
        <View style={styles.body}>
          {full ? (
            <PurchaseSuccess onContinue={onContinue} />
          ) : (
            <>
              <Benefits />
              <PurchaseActions />
            </>
          )}
        </View>
        <BottomSpacer />
      </ScrollView>
    </Screen>
  );
}

function BottomSpacer(): ReactNode {
  return <View style={{ height: useBottomInset() }} />;
}

const styleSheets = createStyleSheets((colors) => ({
  statusBar: { backgroundColor: colors.cover },
  page: { flexGrow: 1 },
  hero: {
    alignItems: 'center',
    padding: SPACING.xl,
    borderBottomStartRadius: RADIUS.sheet,
    borderBottomEndRadius: RADIUS.sheet,
    backgroundColor: colors.cover,
  },
  close: { position: 'absolute', top: SPACING.xs, start: SPACING.xs },
  body: {
    ...CONTENT_COLUMN,
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.xxl,
    paddingTop: SPACING.xl,
    paddingBottom: SPACING.sm,
  },
}));
