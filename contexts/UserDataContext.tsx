import { createContext, type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { t } from '@/locales/i18n';
import { loadUserData, type UserData } from '@/services/storage/user-data';
import { useBook } from './BookContext';
import { useShowNotice } from './NoticeContext';
import { useRequiredContext } from './use-required-context';

const UserDataContext = createContext<UserData | null>(null);

/** Renders nothing, so the splash screen stays, until the stored data is loaded. */
export function UserDataProvider({ children }: PropsWithChildren): ReactNode {
  const book = useBook();
  const showNotice = useShowNotice();
  const [userData, setUserData] = useState<UserData | null>(null);

  useEffect(() => {
    loadUserData(book, (failure) => showNotice(t(`storage.${failure}`))).then(setUserData);
  }, [book, showNotice]);

  return userData && <UserDataContext value={userData}>{children}</UserDataContext>;
}

export function useUserData(): UserData {
  return useRequiredContext(UserDataContext, 'UserDataContext');
}
