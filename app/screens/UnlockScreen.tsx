import type { ReactNode } from 'react';
import type { ScreenProps } from '@/app/routes';
import { Unlock } from '@/components/unlock/Unlock';
import { useBook } from '@/contexts/BookContext';

/** Unlock for a locked row that has no screen of its own. Success returns to that row. */
export function UnlockScreen({ navigation, route }: ScreenProps<'Unlock'>): ReactNode {
  const section = useBook().getSection(route.params.sectionId);
  return <Unlock section={section} onContinue={() => navigation.goBack()} />;
}
