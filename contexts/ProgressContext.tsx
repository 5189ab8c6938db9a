import { createContext, type PropsWithChildren, type ReactNode, useState } from 'react';
import { useStore } from 'zustand';
import type { PoemProgress } from '@/lib/progress/poem-progress';
import {
  createProgressController,
  type ProgressController,
} from '@/lib/progress/progress-controller';
import { useUserData } from './UserDataContext';
import { useRequiredContext } from './use-required-context';

const ProgressContext = createContext<ProgressController | null>(null);

export function ProgressProvider({ children }: PropsWithChildren): ReactNode {
  const { progress } = useUserData();
  const [controller] = useState(() => createProgressController(progress));
  return <ProgressContext value={controller}>{children}</ProgressContext>;
}

export function useProgressController(): ProgressController {
  return useRequiredContext(ProgressContext, 'ProgressContext');
}

/** The caller renders only when the selected value changes. */
export function useProgress<Value>(selectValue: (records: PoemProgress[]) => Value): Value {
  return useStore(useProgressController().records, selectValue);
}
