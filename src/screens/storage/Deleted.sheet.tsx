import { rollups } from 'd3-array';
import { Action } from '@/components/Action';
import { Sheet } from '@/components/Sheet';
import { Body } from '@/components/Type';
import { Warning } from '@/components/Warning';
import type { HoldReason } from '@/domain/media/deletion';
import { dotted } from '@/domain/text';
import type { DeleteOutcome } from '@/services/storage/delete.service';
import { useFormat, useServices } from '@/state/hooks';

export const WHAT_DELETING_DOES = {
  permanent: 'Deleting is permanent: the items go to no bin and cannot be brought back.',
  recoverable:
    'Deleted items stay in Recently Deleted for 30 days. The space returns once that is emptied.',
};

const HOLD_REASONS: Record<HoldReason, string> = {
  gone: 'already gone',
  changed: 'kept, having changed since the scan',
  isKeeper: 'kept as the keeper of a group',
  keeperGone: 'kept, because the keeper no longer exists',
  keeperChanged: 'kept, because the keeper was edited since the scan',
};

const STOP_REASONS: Record<DeleteOutcome['status'], string> = {
  done: 'not deleted',
  cancelled: 'kept, because you cancelled',
  denied: 'kept, because photo access is off',
  failed: 'not confirmed as deleted by the system. Scan again to check',
};

/** What was really deleted, as seen in the library afterwards. */
export function DeletedSheet({ outcome, onClose }: { outcome: DeleteOutcome; onClose(): void }) {
  const { media } = useServices();
  const format = useFormat();
  const { status, freed, heldBack, remainingIds } = outcome;
  const deleted = dotted(`${format.count(freed.count, 'item')} deleted`, format.bytes(freed.bytes));
  const exceptions = rollups(
    heldBack,
    (items) => items.length,
    ({ reason }) => HOLD_REASONS[reason],
  );
  if (remainingIds.length > 0) exceptions.push([STOP_REASONS[status], remainingIds.length]);

  return (
    <Sheet title={freed.count > 0 ? deleted : 'Nothing was deleted'} onClose={onClose}>
      {freed.count > 0 && !media.deletesPermanently && (
        <Body className="text-muted">{WHAT_DELETING_DOES.recoverable}</Body>
      )}
      {exceptions.map(([reason, count]) => (
        <Warning key={reason}>{`${format.count(count, 'item')} ${reason}.`}</Warning>
      ))}
      <Action label="Done" tone="main" onPress={onClose} />
    </Sheet>
  );
}
