import { Action, ActionRow } from './Action';
import { Sheet } from './Sheet';

export interface ConfirmSheetProps {
  question: string;
  consequence: string;
  confirmLabel: string;
  onConfirm(): void;
  onClose(): void;
}

export function ConfirmSheet(props: ConfirmSheetProps) {
  const { question, consequence, confirmLabel, onConfirm, onClose } = props;

  function confirm() {
    onClose();
    onConfirm();
  }

  return (
    <Sheet title={question} description={consequence} onClose={onClose}>
      <ActionRow>
        <Action isInRow label="Cancel" onPress={onClose} />
        <Action isInRow label={confirmLabel} tone="destroy" onPress={confirm} />
      </ActionRow>
    </Sheet>
  );
}
