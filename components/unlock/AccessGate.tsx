import { type ReactNode, useState } from 'react';
import { useEntitlement } from '@/contexts/EntitlementContext';
import { isSectionAccessible } from '@/lib/access/access';
import type { Poem, Section } from '@/lib/book/book-package';
import { Unlock } from './Unlock';

interface AccessGateProps {
  section: Section;
  /** The poem of `section` that was requested, if any. Unlock names it. */
  poem?: Poem;
  children: ReactNode;
}

/**
 * Renders Unlock instead of `children` while `section` is locked. The route stays the same, so a
 * purchase continues to exactly what was requested, and a revocation also covers open screens.
 */
export function AccessGate({ section, poem, children }: AccessGateProps): ReactNode {
  const isLocked = !isSectionAccessible(section, useEntitlement());
  // Keeps Unlock mounted after a purchase, until it has shown its success state.
  const [isAwaitingContinue, setIsAwaitingContinue] = useState(isLocked);

  if (!isLocked && !isAwaitingContinue) return children;
  return <Unlock section={section} poem={poem} onContinue={() => setIsAwaitingContinue(false)} />;
}
