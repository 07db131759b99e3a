import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { Action } from './Action';
import { ConfirmSheet } from './Confirm.sheet';

interface DeleteActionProps {
  label: string;
  consequence: string;
  isDisabled?: boolean;
  onConfirm(): void;
}

/** A button that asks before it deletes. */
export function DeleteAction({ label, consequence, isDisabled, onConfirm }: DeleteActionProps) {
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Action
        label={label}
        icon={Trash}
        tone="risky"
        isDisabled={isDisabled}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmSheet
          question={`${label}?`}
          consequence={consequence}
          confirmLabel="Delete"
          onConfirm={onConfirm}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}

interface DeleteAndLeaveProps extends Pick<DeleteActionProps, 'label' | 'consequence'> {
  onDelete(): Promise<{ error?: unknown }>;
}

/** Deletes what a detail screen shows, and leaves the screen if that worked. */
export function DeleteAndLeave({ onDelete, ...wording }: DeleteAndLeaveProps) {
  const navigation = useNavigation();

  async function deleteAndLeave() {
    const { error } = await onDelete();
    if (!error) navigation.goBack();
  }

  return <DeleteAction {...wording} onConfirm={deleteAndLeave} />;
}
