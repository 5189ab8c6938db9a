import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useEntitlement } from '@/contexts/EntitlementContext';
import { isSectionAccessible } from '@/lib/access/access';
import type { Section } from '@/lib/book/book-package';
import { Unlock } from './Unlock';

interface AccessGateProps {
  section: Section;
  children: ReactNode;
}

/**
 * Renders Unlock instead of `children` while `section` is locked. The route stays the same, so a
 * purchase continues to exactly what was requested, Back never returns to Unlock, and a revocation
 * also covers the screens in the back stack.
 */
export function AccessGate({ section, children }: AccessGateProps): ReactNode {
  const isLocked = !isSectionAccessible(section, useEntitlement());
  const isFocused = useIsFocused();
  // Stays true after a purchase, until the focused Unlock has shown its success state.
  const [wasLocked, setWasLocked] = useState(isLocked);
  if (isLocked && !wasLocked) setWasLocked(true);
  if (!isLocked && wasLocked && !isFocused) setWasLocked(false);

  if (!isLocked && !wasLocked) return children;
  return <Unlock section={section} onContinue={() => setWasLocked(false)} />;
}
