import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useLayoutEffect, useMemo, useState } from 'react';
import { View } from 'react-native';
import { Explainer } from '@/components/Explainer';
import { Loaded } from '@/components/Loaded';
import { Caption } from '@/components/Type';
import type { FindingMonth, MediaFinding } from '@/domain/media/finding';
import type { FindingKind } from '@/domain/media/kinds';
import { selectAll } from '@/domain/media/selection';
import { useFindingsQuery } from '@/state/storage.api';
import { FindingGrid } from './components/FindingGrid';
import { SelectionBar } from './components/SelectionBar';
import { KINDS } from './kinds';
import { ViewerSheet } from './Viewer.sheet';

export function FindingsScreen({ route }: StaticScreenProps<{ kind: FindingKind }>) {
  const { kind } = route.params;
  const navigation = useNavigation();
  const query = useFindingsQuery(kind);
  useLayoutEffect(() => navigation.setOptions({ title: KINDS[kind].title }), [navigation, kind]);

  return <Loaded query={query}>{(months) => <Review kind={kind} months={months} />}</Loaded>;
}

/** Nothing is selected until the user selects it. */
function Review({ kind, months }: { kind: FindingKind; months: FindingMonth[] }) {
  const [pickedIds, setPickedIds] = useState<ReadonlySet<string>>(new Set());
  const [viewedId, setViewedId] = useState<string | null>(null);
  const all = useMemo(
    () => months.flatMap((month) => month.groups.flatMap((group) => group.findings)),
    [months],
  );

  // A picked item that has since become a keeper drops out of the selection.
  const isSelected = (finding: MediaFinding) =>
    pickedIds.has(finding.assetId) && !finding.isProtected;
  const selected = all.filter(isSelected);

  function toggle({ assetId }: MediaFinding) {
    const ids = new Set(pickedIds);
    if (!ids.delete(assetId)) ids.add(assetId);
    setPickedIds(ids);
  }

  return (
    <View className="flex-1 bg-background">
      <FindingGrid
        header={
          all.length > 0 ? (
            <Caption className="px-1">{KINDS[kind].meaning}</Caption>
          ) : (
            <Explainer
              icon={KINDS[kind].icon}
              title="All clear"
              text="Nothing of this kind is left. Go back to see the others."
            />
          )
        }
        months={months}
        isSelected={isSelected}
        onToggle={toggle}
        onOpen={({ assetId }) => setViewedId(assetId)}
      />
      <SelectionBar
        selected={selected}
        onSelectAll={() => setPickedIds(new Set(selectAll(all)))}
        onClear={() => setPickedIds(new Set())}
      />
      {viewedId !== null && (
        <ViewerSheet
          findings={all}
          assetId={viewedId}
          isSelected={isSelected}
          onToggle={toggle}
          onShow={setViewedId}
        />
      )}
    </View>
  );
}
