import FileUp from 'lucide-react-native/icons/file-up';
import { usePickFilesMutation } from '@/state/data.api';
import { useAppDispatch } from '@/state/hooks';
import { importRequested } from '@/state/import.slice';
import { Action, type ActionProps } from '../Action';

/** Opens the picker and imports what is picked, whatever kind of file it is. */
export function usePickAndImport() {
  const dispatch = useAppDispatch();
  const [pickFiles] = usePickFilesMutation();
  return async () => {
    const { data: files = [] } = await pickFiles();
    if (files.length > 0) dispatch(importRequested(files));
  };
}

export function ImportAction(props: Omit<ActionProps, 'onPress'>) {
  return <Action icon={FileUp} onPress={usePickAndImport()} {...props} />;
}
