import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import type { Poem } from '@/lib/book/book-package';
import type { ReaderVisit } from '@/lib/reading/reader-visit';

/**
 * After Next or Previous has crossed into `poem`'s section, replaces the previous Reader and its
 * Section with that section's list. Until this Reader mounts, Unlock can still return to them.
 */
export function useSectionEntry({ id: poemId, sectionId }: Poem, visit: ReaderVisit): void {
  const navigation = useNavigation();

  useEffect(() => {
    if (!visit.entersSection) return;
    navigation.dispatch((state) => {
      const readerKey = state.routes.at(-1)?.key;
      const lowerRoutes = state.routes.slice(0, -2);
      if (lowerRoutes.at(-1)?.name === 'Section') lowerRoutes.pop();
      const routes = [
        ...lowerRoutes.map(({ key, name, params }) => ({ key, name, params })),
        { name: 'Section', params: { sectionId } },
        { key: readerKey, name: 'Reader', params: { poemId } },
      ];
      return CommonActions.reset({ index: routes.length - 1, routes });
    });
  }, [navigation, poemId, sectionId, visit.entersSection]);
}
