import { createContext, type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { AppState, Dimensions } from 'react-native';
import { getDefaultSettings } from '@/lib/settings/settings';
import { t } from '@/locales/i18n';
import { loadUserData, retryFailedWrites, type UserData } from '@/services/storage/user-data';
import { useShowNotice } from './NoticeContext';
import { useServices } from './ServicesContext';
import { useRequiredContext } from './use-required-context';

const UserDataContext = createContext<UserData | null>(null);

/** Renders nothing, so the splash screen stays, until the stored data is loaded. */
export function UserDataProvider({ children }: PropsWithChildren): ReactNode {
  const { secureStorage } = useServices();
  const showNotice = useShowNotice();
  const [userData, setUserData] = useState<UserData | null>(null);

  useEffect(() => {
    loadUserData({
      secureStorage,
      defaultSettings: getDefaultSettings(Dimensions.get('window').width),
      onFailure: (failure) => showNotice(t(`storage.${failure}`)),
    }).then(setUserData);
  }, [secureStorage, showNotice]);

  useEffect(() => {
    if (!userData) return;
    const subscription = AppState.addEventListener('change', () => retryFailedWrites(userData));
    return () => subscription.remove();
  }, [userData]);

  return userData && <UserDataContext value={userData}>{children}</UserDataContext>;
}

export function useUserData(): UserData {
  return useRequiredContext(UserDataContext, 'UserDataContext');
}
