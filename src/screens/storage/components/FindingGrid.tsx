import { range } from 'd3-array';
import { useMemo, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { GUTTER } from '@/components/Page';
import { Body, Caption } from '@/components/Type';
import type { FindingMonth, MediaFinding } from '@/domain/media/finding';
import { localNoon } from '@/domain/time';
import { useFormat } from '@/state/hooks';
import { FindingCell, type Selecting } from './FindingCell';

const COLUMNS = 3;

/** One row of thumbnails, under the headings that start there. */
interface GridRow {
  key: string;
  month?: string | null;
  groupSize?: number;
  findings: MediaFinding[];
}

function toRows(months: FindingMonth[]): GridRow[] {
  return months.flatMap(({ month, groups }) =>
    groups.flatMap(({ groupKey, findings }, groupIndex) =>
      range(0, findings.length, COLUMNS).map((start) => ({
        key: `${month} ${groupKey} ${start}`,
        month: start === 0 && groupIndex === 0 ? month : undefined,
        groupSize: start === 0 && groupKey !== null ? findings.length : undefined,
        findings: findings.slice(start, start + COLUMNS),
      })),
    ),
  );
}

interface FindingGridProps extends Selecting {
  header: ReactElement;
  months: FindingMonth[];
  onOpen(finding: MediaFinding): void;
}

export function FindingGrid({ header, months, ...handlers }: FindingGridProps) {
  const format = useFormat();
  const rows = useMemo(() => toRows(months), [months]);

  const renderRow = ({ item: { month, groupSize, findings } }: { item: GridRow }) => (
    <View className="gap-1 pt-1.5">
      {month !== undefined && (
        <Body role="heading" className="px-1 pt-3 font-semibold text-lg">
          {month === null ? 'No date' : format.month(localNoon(`${month}-15`))}
        </Body>
      )}
      {groupSize !== undefined && <Caption className="px-1">{`Group of ${groupSize}`}</Caption>}
      <View className="flex-row gap-1.5">
        {range(COLUMNS).map((column) => (
          <View key={findings[column]?.assetId ?? column} className="aspect-square flex-1">
            {findings[column] && <FindingCell finding={findings[column]} {...handlers} />}
          </View>
        ))}
      </View>
    </View>
  );

  return (
    <FlatList
      data={rows}
      renderItem={renderRow}
      ListHeaderComponent={header}
      initialNumToRender={6}
      windowSize={5}
      contentContainerStyle={{ padding: GUTTER }}
    />
  );
}
