import { useEffect, useState } from 'react';
import { useUserData } from '@/contexts/UserDataContext';

/** The hint is shown in the first poem that is opened, until it is dismissed or that poem is left. */
export function useReaderHint(): { isHintVisible: boolean; dismissHint(): void } {
  const { hasSeenReaderHint } = useUserData();
  const [isHintVisible, setIsHintVisible] = useState(() => !hasSeenReaderHint.getState());

  useEffect(() => hasSeenReaderHint.replaceState(true), [hasSeenReaderHint]);

  return { isHintVisible, dismissHint: () => setIsHintVisible(false) };
}
