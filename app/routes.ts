import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReaderVisit } from '@/lib/reading/reader-visit';

export type RouteParams = {
  Home: undefined;
  Section: { sectionId: string };
  Reader: ReaderVisit;
  Favorites: undefined;
  Note: { favoriteId: string };
  Search: undefined;
  Glossary: undefined;
  GlossaryEntry: { glossId: string };
  /** Opens at the row of `poemId`. */
  Downloads: { poemId: string } | undefined;
  Settings: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Types useNavigation().
    interface RootParamList extends RouteParams {}
  }
}
