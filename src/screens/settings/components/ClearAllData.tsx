import Toast from 'react-native-toast-message';
import { DeleteAction } from '@/components/DeleteAction';
import { Caption } from '@/components/Type';
import { useClearAllDataMutation } from '@/state/data.api';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { selectIsImporting, summaryDismissed } from '@/state/import.slice';
import { preferencesReset } from '@/state/preferences.slice';

export function ClearAllData() {
  const dispatch = useAppDispatch();
  const [clearAllData] = useClearAllDataMutation();
  const isWriting = useAppSelector(
    (state) =>
      selectIsImporting(state) || state.scan.progress !== null || state.charging.live !== null,
  );

  async function clear() {
    const { data } = await clearAllData();
    if (!data) return;
    dispatch(preferencesReset());
    dispatch(summaryDismissed());
    if (data.isComplete) Toast.show({ text1: 'All data was cleared.' });
    else Toast.show({ type: 'error', text1: 'Some leftover files remain. Please try again.' });
  }

  return (
    <>
      <DeleteAction
        label="Clear all data"
        consequence="Every record, charging session, configuration, report and setting in Cellgauge is deleted for good. Your photos are not touched."
        isDisabled={isWriting}
        onConfirm={clear}
      />
      {isWriting && (
        <Caption className="text-center">
          First stop the running import, scan or charging session.
        </Caption>
      )}
    </>
  );
}
