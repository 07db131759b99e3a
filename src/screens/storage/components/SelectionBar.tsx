import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { Action, ActionRow } from '@/components/Action';
import { ConfirmSheet } from '@/components/Confirm.sheet';
import { PageFooter } from '@/components/Page';
import { Body, Caption } from '@/components/Type';
import type { MediaFinding } from '@/domain/media/finding';
import { spaceOf } from '@/domain/media/selection';
import { dotted } from '@/domain/text';
import { useFormat, useServices } from '@/state/hooks';
import { useDeleteFindingsMutation } from '@/state/storage.api';
import { DeletedSheet, WHAT_DELETING_DOES } from '../Deleted.sheet';
import { useAreKeepersKnown } from '../use-are-keepers-known';

interface SelectionBarProps {
  selected: MediaFinding[];
  onSelectAll(): void;
  onClear(): void;
}

export function SelectionBar({ selected, onSelectAll, onClear }: SelectionBarProps) {
  const { deletesPermanently } = useServices().media;
  const format = useFormat();
  const [deleteFindings, { data: outcome, isLoading, reset }] = useDeleteFindingsMutation();
  const areKeepersKnown = useAreKeepersKnown();
  const hint = areKeepersKnown
    ? 'Select all leaves out keepers and favourites.'
    : 'Select all waits for the scan to finish, so that it spares every keeper.';
  const [isWarning, setIsWarning] = useState(false);
  const { count, bytes } = spaceOf(selected);
  const deleteSelected = () => deleteFindings(selected.map((finding) => finding.assetId));

  return (
    <PageFooter>
      <Body className="font-semibold">
        {count > 0
          ? dotted(`${format.whole(count)} selected`, format.bytes(bytes))
          : 'Nothing selected'}
      </Body>
      <Caption maxFontSizeMultiplier={1.2} className="-mt-2 text-xs">
        {count > 0 ? WHAT_DELETING_DOES[deletesPermanently ? 'permanent' : 'recoverable'] : hint}
      </Caption>
      <ActionRow>
        {count > 0 ? (
          <Action isInRow label="Clear" onPress={onClear} />
        ) : (
          <Action isInRow label="Select all" isDisabled={!areKeepersKnown} onPress={onSelectAll} />
        )}
        <Action
          isInRow
          label="Delete"
          icon={Trash}
          tone="destroy"
          isDisabled={count === 0 || isLoading}
          onPress={deletesPermanently ? () => setIsWarning(true) : deleteSelected}
        />
      </ActionRow>
      {isWarning && (
        <ConfirmSheet
          question={`Delete ${format.count(count, 'item')} for good?`}
          consequence={`${WHAT_DELETING_DOES.permanent} The system will ask once more.`}
          confirmLabel="Continue"
          onConfirm={deleteSelected}
          onClose={() => setIsWarning(false)}
        />
      )}
      {outcome && <DeletedSheet outcome={outcome} onClose={reset} />}
    </PageFooter>
  );
}
