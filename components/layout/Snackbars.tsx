import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { UndoSnackbar } from '@/components/favorites/UndoSnackbar';
import { Snackbar } from '@/components/ui/Snackbar';
import { useNotice } from '@/contexts/NoticeContext';

/** A notice and Undo have separate snackbars, so a notice never shortens the time to undo. */
export function Snackbars(): ReactNode {
  const notice = useNotice();
  const isFocused = useIsFocused();
  if (!isFocused) return null;
  return (
    <>
      {notice && <Snackbar key={notice.expiresAtMs} message={notice.value} />}
      <UndoSnackbar />
    </>
  );
}
