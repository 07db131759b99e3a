import { useNavigation } from '@react-navigation/native';
import { Tile, TileGrid } from '@/components/Tile';
import type { ScanSummary } from '@/domain/media/finding';
import { FINDING_KINDS, METADATA_KINDS, type FindingKind } from '@/domain/media/kinds';
import { useFormat } from '@/state/hooks';
import { KINDS } from '../kinds';

export function KindTiles({ summary }: { summary: ScanSummary }) {
  return (
    <TileGrid>
      {FINDING_KINDS.map((kind) => (
        <KindTile key={kind} kind={kind} summary={summary} />
      ))}
    </TileGrid>
  );
}

function KindTile({ kind, summary }: { kind: FindingKind; summary: ScanSummary }) {
  const navigation = useNavigation();
  const format = useFormat();
  const { icon, title } = KINDS[kind];
  const { foundCount, freeable } = summary.kinds[kind];

  if (foundCount === 0) {
    const wasSearched = summary.isComplete || METADATA_KINDS.some((early) => early === kind);
    const scope = summary.skippedCount > 0 ? 'in what could be read' : 'Nothing found';
    const [value, caption] = wasSearched ? ['None', scope] : ['…', 'Not scanned yet'];
    return <Tile icon={icon} title={title} value={value} caption={caption} />;
  }
  return (
    <Tile
      icon={icon}
      title={title}
      value={format.bytes(freeable.bytes)}
      caption={`${format.whole(freeable.count)} of ${format.whole(foundCount)} can go`}
      onPress={() => navigation.navigate('Findings', { kind })}
    />
  );
}
