import type { ReactNode } from 'react';
import { Icon } from '@/components/ui/Icon';

interface DisclosureIconProps {
  isLocked?: boolean;
  size?: number;
}

/** Ends a row that opens another screen: a chevron, or a lock when that screen is Unlock. */
export function DisclosureIcon({ isLocked = false, size = 18 }: DisclosureIconProps): ReactNode {
  return (
    <Icon name={isLocked ? 'lock-closed-outline' : 'chevron-back'} size={size} color="textSubtle" />
  );
}
