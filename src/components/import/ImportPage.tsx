import type { ReactNode } from 'react';
import { useAppSelector } from '@/state/hooks';
import { selectIsImporting } from '@/state/import.slice';
import { Page } from '../Page';
import { ImportStatus } from './ImportStatus';

/** A page from which files are imported. It brings the import's progress and summary into view. */
export function ImportPage({ children, footer }: { children?: ReactNode; footer?: ReactNode }) {
  return (
    <Page showsTop={useAppSelector(selectIsImporting)} footer={footer}>
      <ImportStatus />
      {children}
    </Page>
  );
}
