import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ICON_FONT_FILES } from '@/components/ui/Icon';
import { BookProvider } from '@/contexts/BookContext';
import { BookFontsProvider } from '@/contexts/BookFontsContext';
import { DownloadsProvider } from '@/contexts/DownloadsContext';
import { EntitlementProvider } from '@/contexts/EntitlementContext';
import { FavoritesProvider } from '@/contexts/FavoritesContext';
import { FontScaleProvider } from '@/contexts/FontScaleContext';
import { NoticeProvider } from '@/contexts/NoticeContext';
import { PlaybackProvider } from '@/contexts/PlaybackContext';
import { PressProvider } from '@/contexts/PressContext';
import { ProgressProvider } from '@/contexts/ProgressContext';
import { ServicesContext } from '@/contexts/ServicesContext';
import { ThemeProvider } from '@/contexts/ThemeContext';
import { UserDataProvider } from '@/contexts/UserDataContext';
import type { BookPackage } from '@/lib/book/book-package';
import type { Services } from '@/services/services';
import { FONT_FILES } from '@/theme/fonts';
import { ErrorBoundary } from './ErrorBoundary';
import { RootNavigator } from './RootNavigator';

// RootNavigator hides the splash screen, once the fonts and the stored theme are applied.
preventAutoHideAsync();

interface AppProps {
  book: BookPackage;
  services: Services;
}

export function App({ book, services }: AppProps): ReactNode {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_FILES, ...ICON_FONT_FILES });
  // After a font error the book is still readable in the system font.
  const isReady = areFontsLoaded || fontError !== null;
  return (
    <PressProvider>
      <ErrorBoundary>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <FontScaleProvider>
              <ServicesContext value={services}>
                <BookProvider bookPackage={book}>
                  <UserStateProviders>{isReady && <RootNavigator />}</UserStateProviders>
                </BookProvider>
              </ServicesContext>
            </FontScaleProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </ErrorBoundary>
    </PressProvider>
  );
}

/** Each provider may use the ones around it. */
function UserStateProviders({ children }: { children: ReactNode }): ReactNode {
  return (
    <NoticeProvider>
      <UserDataProvider>
        <ThemeProvider>
          <BookFontsProvider>
            <EntitlementProvider>
              <FavoritesProvider>
                <ProgressProvider>
                  <DownloadsProvider>
                    <PlaybackProvider>{children}</PlaybackProvider>
                  </DownloadsProvider>
                </ProgressProvider>
              </FavoritesProvider>
            </EntitlementProvider>
          </BookFontsProvider>
        </ThemeProvider>
      </UserDataProvider>
    </NoticeProvider>
  );
}
