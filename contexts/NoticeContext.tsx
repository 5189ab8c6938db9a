import { createContext, type PropsWithChildren, type ReactNode, useState } from 'react';
import { useStore } from 'zustand';
import {
  createExpiringStore,
  type ExpiringStore,
  type ExpiringValue,
} from '@/lib/store/expiring-store';
import { useRequiredContext } from './use-required-context';

const NOTICE_TIMEOUT_MS = 4000;

const NoticeContext = createContext<ExpiringStore<string> | null>(null);

export function NoticeProvider({ children }: PropsWithChildren): ReactNode {
  const [notice] = useState(() => createExpiringStore<string>(NOTICE_TIMEOUT_MS));
  return <NoticeContext value={notice}>{children}</NoticeContext>;
}

export function useNotice(): ExpiringValue<string> | null {
  return useStore(useRequiredContext(NoticeContext, 'NoticeContext'));
}

/** Returns a function that shows `message` in a snackbar on the focused screen. */
export function useShowNotice(): (message: string) => void {
  return useRequiredContext(NoticeContext, 'NoticeContext').setValue;
}

/** Returns a function that hides the snackbar if it shows `message`. */
export function useDismissNotice(): (message: string) => void {
  const notice = useRequiredContext(NoticeContext, 'NoticeContext');
  return (message) => {
    if (notice.getState()?.value === message) notice.clearValue();
  };
}
