import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useWindowDimensions, View } from 'react-native';
import Toast from 'react-native-toast-message';
import { Action, ActionRow, RoundAction } from '@/components/Action';
import { Remark } from '@/components/Remark';
import { Sheet } from '@/components/Sheet';
import { Caption } from '@/components/Type';
import type { Format } from '@/domain/format';
import type { MediaFinding } from '@/domain/media/finding';
import { GROUP_KINDS } from '@/domain/media/kinds';
import { dotted } from '@/domain/text';
import { useFormat } from '@/state/hooks';
import { useChangeKeeperMutation } from '@/state/storage.api';
import type { Selecting } from './components/FindingCell';
import { Thumbnail } from './components/Thumbnail';
import { useAreKeepersKnown } from './use-are-keepers-known';

const LARGE_PX = 1400;

interface ViewerSheetProps extends Selecting {
  findings: MediaFinding[];
  assetId: string;
  /** Null closes the sheet. */
  onShow(assetId: string | null): void;
}

export function ViewerSheet({ findings, assetId, onShow, isSelected, onToggle }: ViewerSheetProps) {
  const format = useFormat();
  const { height } = useWindowDimensions();
  const [changeKeeper] = useChangeKeeperMutation();
  const areKeepersKnown = useAreKeepersKnown();
  const index = findings.findIndex((other) => other.assetId === assetId);
  const finding = findings[index];
  if (!finding) return null;

  const kind = GROUP_KINDS.find((groupKind) => groupKind === finding.kind);
  const step = (by: number) => onShow(findings.at((index + by) % findings.length)?.assetId ?? null);

  async function makeKeeper() {
    onShow(null);
    const outcome = kind && (await changeKeeper({ kind, assetId })).data;
    if (outcome?.status === 'changed' && outcome.leftCount > 0) {
      Toast.show({
        text1: `${format.count(outcome.leftCount, 'photo')} unlike the new keeper left the group.`,
      });
    }
  }

  return (
    <Sheet title={format.dateTime(finding.takenAt) ?? 'No date'} onClose={() => onShow(null)}>
      <View className="overflow-hidden rounded-2xl" style={{ height: height / 2 }}>
        <Thumbnail assetId={assetId} sidePx={LARGE_PX} fit="contain" />
      </View>
      <View className="flex-row items-center gap-3">
        <RoundAction label="Previous" icon={ChevronLeft} onPress={() => step(-1)} />
        <Caption className="flex-1 text-center">{describeFile(finding, format)}</Caption>
        <RoundAction label="Next" icon={ChevronRight} onPress={() => step(1)} />
      </View>
      {finding.isProtected && (
        <Remark>
          This is the keeper of a group, so it cannot be deleted until another takes its place.
        </Remark>
      )}
      <ActionRow>
        {kind && !finding.isKeeper && (
          <Action isInRow label="Make keeper" isDisabled={!areKeepersKnown} onPress={makeKeeper} />
        )}
        {!finding.isProtected && (
          <Action
            isInRow
            label={isSelected(finding) ? 'Deselect' : 'Select to delete'}
            tone={isSelected(finding) ? 'plain' : 'main'}
            onPress={() => onToggle(finding)}
          />
        )}
      </ActionRow>
    </Sheet>
  );
}

function describeFile(finding: MediaFinding, format: Format): string {
  const { fileName, bytes, widthPx, heightPx, durationMs, isFavourite } = finding;
  return dotted(
    fileName,
    format.bytes(bytes),
    widthPx !== null && heightPx !== null && `${widthPx} × ${heightPx}`,
    finding.type === 'video' && format.duration(durationMs),
    isFavourite && 'Favourite',
  );
}
