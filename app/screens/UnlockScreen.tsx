import type { ReactNode } from 'react';
import type { ScreenProps } from '@/app/routes';
import { Unlock } from '@/components/unlock/Unlock';
import { useBook } from '@/contexts/BookContext';

/** Unlock for a locked control on an accessible screen. A locked screen uses `AccessGate`. */
export function UnlockScreen({ navigation, route }: ScreenProps<'Unlock'>): ReactNode {
  const { sectionId, nextPoemId } = route.params;
  const section = useBook().getSection(sectionId);

  function closeUnlock(): void {
    if (nextPoemId === undefined) navigation.goBack();
    else navigation.popTo('Reader', { poemId: nextPoemId });
  }

  return <Unlock section={section} onContinue={closeUnlock} />;
}
