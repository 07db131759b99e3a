import ImageOff from 'lucide-react-native/icons/image-off';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import { Action } from '@/components/Action';
import { Explainer } from '@/components/Explainer';
import { LiveBanner } from '@/components/LiveBanner';
import { OpenSettingsAction } from '@/components/OpenSettingsAction';
import { Panel } from '@/components/Panel';
import { Warning } from '@/components/Warning';
import type { Format } from '@/domain/format';
import type { ScanSummary } from '@/domain/media/finding';
import { dotted } from '@/domain/text';
import type { ScanProgress } from '@/services/storage/context';
import { useAppDispatch, useAppSelector, useFormat } from '@/state/hooks';
import { scanCancelled, scanPressed } from '@/state/scan.slice';

const PHASES = {
  listing: 'Listing',
  examining: 'Examining',
  confirming: 'Confirming',
  grouping: 'Grouping',
};

const INVITATION = {
  title: 'Find what wastes space',
  subtitle:
    'Duplicates, similar and blurry photos, screenshots and large videos. The scan runs on this phone, and deletes nothing by itself.',
};

export function ScanCard({ summary }: { summary: ScanSummary | null }) {
  const dispatch = useAppDispatch();
  const format = useFormat();
  const { progress, outcome } = useAppSelector((state) => state.scan);
  const scan = () => dispatch(scanPressed());

  if (progress) return <ScanBanner {...progress} />;
  if (outcome === 'denied') {
    return (
      <Explainer
        icon={ImageOff}
        title="Photo access is off"
        text="Cellgauge needs to see your photos to find those that waste space. It looks at them on this phone only."
      >
        <OpenSettingsAction />
        <Action label="Scan" onPress={scan} />
      </Explainer>
    );
  }

  return (
    <Panel {...(summary ? describeScan(summary, format) : INVITATION)}>
      {outcome === 'failed' && (
        <Warning>The scan could not go on. What it found so far is kept.</Warning>
      )}
      {summary && summary.skippedCount > summary.scannedCount && (
        <Warning>Most items could not be read, so the scan may have missed a lot.</Warning>
      )}
      {summary?.isLimited && (
        <Warning>Access is limited, so only the photos that you chose were scanned.</Warning>
      )}
      <Action
        label={scanLabel(summary)}
        icon={ScanSearch}
        tone={summary?.isComplete ? 'plain' : 'main'}
        onPress={scan}
      />
      {summary?.isLimited && <OpenSettingsAction />}
    </Panel>
  );
}

function ScanBanner({ phase, doneCount, totalCount }: ScanProgress) {
  const dispatch = useAppDispatch();
  const format = useFormat();
  return (
    <LiveBanner
      overline="Scanning"
      title={PHASES[phase]}
      detail={
        totalCount
          ? `${format.whole(doneCount)} of ${format.whole(totalCount)}`
          : 'Keep the app open'
      }
      progress={totalCount ? doneCount / totalCount : 0}
      action={<Action label="Cancel" onPress={() => dispatch(scanCancelled())} />}
    />
  );
}

function scanLabel(summary: ScanSummary | null): string {
  if (!summary) return 'Scan';
  return summary.isComplete ? 'Scan again' : 'Continue the scan';
}

function describeScan(summary: ScanSummary, format: Format) {
  const { freeable, isComplete, scannedAt, scannedCount, skippedCount } = summary;
  const amount = format.bytes(freeable.bytes) ?? format.count(freeable.count, 'item');
  const whenEmpty = isComplete ? 'Nothing to clear' : 'The scan is unfinished';
  return {
    title: freeable.count > 0 ? `Up to ${amount} can be freed` : whenEmpty,
    subtitle: dotted(
      `${format.count(scannedCount, 'item')} scanned ${isComplete ? `on ${format.day(scannedAt)}` : 'so far'}`,
      skippedCount > 0 && `${format.whole(skippedCount)} skipped as cloud-only or unreadable`,
    ),
  };
}
