import { useStore } from 'zustand';
import { useUserData } from '@/contexts/UserDataContext';
import type { Settings } from '@/lib/settings/settings';

/** Like `useState`, for one stored setting. */
export function useSetting<Name extends keyof Settings>(
  name: Name,
): [Settings[Name], (value: Settings[Name]) => void] {
  const { settings } = useUserData();
  return [
    useStore(settings, (state) => state[name]),
    (value) => settings.replaceState({ ...settings.getState(), [name]: value }),
  ];
}
