import { clsx } from 'clsx';
import { View } from 'react-native';
import { Panel } from '@/components/Panel';
import { Body, Caption, Figure } from '@/components/Type';
import { otherBytes, type StorageSnapshot } from '@/domain/storage-snapshot';
import { useFormat } from '@/state/hooks';

export function CapacityCard({ snapshot }: { snapshot: StorageSnapshot | null }) {
  const format = useFormat();
  if (!snapshot) {
    return (
      <Panel title="Capacity">
        <Figure value={null} />
      </Panel>
    );
  }

  const { totalBytes, freeBytes } = snapshot;
  const used = { label: 'Used', bytes: totalBytes - freeBytes, fill: 'bg-foreground' };
  const categories = [
    { label: 'Photos', bytes: snapshot.photosBytes, fill: 'bg-accent' },
    { label: 'Videos', bytes: snapshot.videosBytes, fill: 'bg-warning' },
    { label: 'Apps and the rest', bytes: otherBytes(snapshot), fill: 'bg-muted' },
  ];
  const segments = otherBytes(snapshot) === null ? [used] : categories;

  return (
    <Panel>
      <View accessible>
        <Figure value={format.bytes(used.bytes)} className="text-4xl" />
        <Caption>{`used of ${format.bytes(totalBytes)}`}</Caption>
      </View>
      <View className="h-4 flex-row gap-px overflow-hidden rounded-full bg-border">
        {segments.map(({ label, bytes, fill }) => (
          <View
            key={label}
            className={fill}
            style={{ width: `${((bytes ?? 0) / totalBytes) * 100}%` }}
          />
        ))}
      </View>
      <View className="gap-2">
        {[...categories, { label: 'Free', bytes: freeBytes, fill: 'bg-border' }].map(
          ({ label, bytes, fill }) => (
            <View key={label} accessible role="listitem" className="flex-row items-center gap-2">
              <View className={clsx('size-2.5 rounded-full', fill)} />
              <Body className="flex-1 text-sm">{label}</Body>
              <Body className={clsx('text-sm', bytes === null ? 'text-muted' : 'font-semibold')}>
                {format.bytes(bytes) ?? 'Not measured'}
              </Body>
            </View>
          ),
        )}
      </View>
    </Panel>
  );
}
