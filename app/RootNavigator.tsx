import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from '@/contexts/ThemeContext';
import { t } from '@/locales/i18n';
import type { RouteParams } from './routes';
import { AboutScreen } from './screens/AboutScreen';
import { DownloadsScreen } from './screens/DownloadsScreen';
import { FavoritesScreen } from './screens/FavoritesScreen';
import { GlossaryEntryScreen } from './screens/GlossaryEntryScreen';
import { GlossaryScreen } from './screens/GlossaryScreen';
import { HomeScreen } from './screens/HomeScreen';
import { NoteScreen } from './screens/NoteScreen';
import { ReaderScreen } from './screens/ReaderScreen';
import { SearchScreen } from './screens/SearchScreen';
import { SectionScreen } from './screens/SectionScreen';
import { SettingsScreen } from './screens/SettingsScreen';

const Stack = createNativeStackNavigator<RouteParams>();

export function RootNavigator(): ReactNode {
  const { colors, colorScheme } = useTheme();
  const isDark = colorScheme === 'dark';
  const animation = useReducedMotion() ? 'none' : 'default';
  const navigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
  return (
    <NavigationContainer direction="rtl" theme={navigationTheme} onReady={hideSplashScreen}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <Stack.Navigator
        screenOptions={{
          title: t('common.appName'),
          headerShown: false,
          animation,
          // On iOS 26 the default takes every leftward drag, on a slider too.
          fullScreenGestureEnabled: false,
        }}
      >
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="Section" component={SectionScreen} />
        <Stack.Screen name="Reader" component={ReaderScreen} />
        <Stack.Screen name="Favorites" component={FavoritesScreen} />
        <Stack.Screen name="Note" component={NoteScreen} />
        <Stack.Screen name="Search" component={SearchScreen} />
        <Stack.Screen name="Glossary" component={GlossaryScreen} />
        <Stack.Screen name="GlossaryEntry" component={GlossaryEntryScreen} />
        <Stack.Screen name="Downloads" component={DownloadsScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
