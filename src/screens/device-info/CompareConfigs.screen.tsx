import type { StaticScreenProps } from '@react-navigation/native';
import { groups } from 'd3-array';
import EqualNot from 'lucide-react-native/icons/equal-not';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';
import { ChoiceStrip } from '@/components/ChoiceStrip';
import { ComparisonHeads, ComparisonRow } from '@/components/Comparison';
import { Group } from '@/components/Group';
import { Loaded } from '@/components/Loaded';
import { Page } from '@/components/Page';
import { compareConfigs, type DeviceConfig } from '@/domain/config/config';
import { mapPair, type Pair } from '@/domain/pair';
import { useConfigsQuery } from '@/state/configs.api';

const TAGS = {
  changed: { label: 'Changed', tone: 'accent', icon: EqualNot },
  added: { label: 'Added', tone: 'success', icon: Plus },
  missing: { label: 'Missing', tone: 'warning', icon: Minus },
} as const;

export function CompareConfigsScreen({ route }: StaticScreenProps<{ ids: Pair<string> }>) {
  return (
    <Loaded query={useConfigsQuery()}>
      {(configs) => {
        const [first, second] = mapPair(route.params.ids, (id) =>
          configs.find((config) => config.id === id),
        );
        return first && second && <Compared configs={[first, second]} />;
      }}
    </Loaded>
  );
}

function Compared({ configs }: { configs: Pair<DeviceConfig> }) {
  const [showsAll, setShowsAll] = useState(true);
  const rows = compareConfigs(configs);
  const differing = rows.filter((row) => row.difference !== null);
  const options = [
    { value: true, label: `All (${rows.length})` },
    { value: false, label: `Differences (${differing.length})` },
  ];

  return (
    <>
      <View className="gap-3 border-b border-border bg-background p-4 pb-3">
        <ChoiceStrip label="Keys shown" options={options} value={showsAll} onChange={setShowsAll} />
        <ComparisonHeads names={mapPair(configs, (config) => config.label)} />
      </View>
      <Page>
        {groups(showsAll ? rows : differing, (row) => row.group).map(([group, ofGroup]) => (
          <Group key={group} caption={group}>
            {ofGroup.map(({ label, values, difference }) => (
              <ComparisonRow
                key={label}
                label={label}
                values={values}
                tag={difference && TAGS[difference]}
                isHighlighted={difference !== null}
              />
            ))}
          </Group>
        ))}
      </Page>
    </>
  );
}
