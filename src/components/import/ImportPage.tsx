import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { summaryDismissed } from '@/state/import.slice';
import { Page } from '../Page';
import { ImportStatus } from './ImportStatus';

/** A page from which files are imported. It brings the import's progress and summary into view. */
export function ImportPage({ children, footer }: { children?: ReactNode; footer?: ReactNode }) {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const status = useAppSelector(({ import: { queue, finished } }) => {
    if (queue.length > 0) return 'progress';
    return finished.length > 0 ? 'summary' : null;
  });

  // The summary belongs to this page, and does not follow the user to another.
  useEffect(() => {
    if (isFocused) return () => void dispatch(summaryDismissed());
  }, [isFocused, dispatch]);

  return (
    <Page newsAtTop={isFocused ? status : null} footer={footer}>
      <ImportStatus />
      {children}
    </Page>
  );
}
