import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { ConfirmSheet } from '../Confirm.sheet';

/** Asks before the user leaves a screen that holds text they have not saved. */
export function DiscardGuard({ isUnsaved }: { isUnsaved: boolean }) {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(isUnsaved, ({ data }) => setLeaving(data.action));

  if (!leaving) return null;
  return (
    <ConfirmSheet
      question="Discard what you typed?"
      consequence="It has not been saved."
      confirmLabel="Discard"
      onConfirm={() => navigation.dispatch(leaving)}
      onClose={() => setLeaving(null)}
    />
  );
}
