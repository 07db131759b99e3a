import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { useState } from 'react';
import { Action, ActionRow, RoundAction } from '@/components/Action';
import { DeleteAndLeave } from '@/components/DeleteAction';
import { Group } from '@/components/Group';
import { Loaded } from '@/components/Loaded';
import { Page } from '@/components/Page';
import { Panel } from '@/components/Panel';
import { Row } from '@/components/Row';
import { describeConfig, type DeviceConfig } from '@/domain/config/config';
import {
  useConfigsQuery,
  useRemoveConfigMutation,
  useShareConfigMutation,
} from '@/state/configs.api';
import { useFormat } from '@/state/hooks';
import { ConfigsSheet } from './Configs.sheet';

export function ConfigurationScreen({ route }: StaticScreenProps<{ id: string }>) {
  const [shownId, setShownId] = useState(route.params.id);
  return (
    <Loaded query={useConfigsQuery()}>
      {(configs) => {
        const shown = configs.find(({ id }) => id === shownId);
        return shown && <Details config={shown} configs={configs} onSwitch={setShownId} />;
      }}
    </Loaded>
  );
}

interface DetailsProps {
  config: DeviceConfig;
  configs: DeviceConfig[];
  onSwitch(id: string): void;
}

function Details({ config, configs, onSwitch }: DetailsProps) {
  const { id, label, importedAt } = config;
  const navigation = useNavigation();
  const format = useFormat();
  const [shareConfig] = useShareConfigMutation();
  const [removeConfig] = useRemoveConfigMutation();
  const [sheet, setSheet] = useState<'switch' | 'compare' | null>(null);

  return (
    <Page>
      <Panel
        title={label}
        subtitle={`Imported ${format.date(importedAt)}`}
        accessory={
          <RoundAction
            label="Switch configuration"
            icon={ChevronsUpDown}
            onPress={() => setSheet('switch')}
          />
        }
      >
        <ActionRow>
          <Action isInRow label="Compare" tone="main" onPress={() => setSheet('compare')} />
          <Action isInRow label="Share" onPress={() => shareConfig(config)} />
          <Action
            isInRow
            label="Rename"
            onPress={() => navigation.navigate('RenameConfig', { id, name: label })}
          />
        </ActionRow>
      </Panel>
      {describeConfig(config).map(([group, rows]) => (
        <Group key={group} caption={group}>
          {rows.map((row) => (
            <Row key={row.label} title={row.label} value={row.value} />
          ))}
        </Group>
      ))}
      <DeleteAndLeave
        label="Delete configuration"
        consequence="Battery records from the same bundle stay."
        onDelete={() => removeConfig(id)}
      />
      {sheet === 'switch' && (
        <ConfigsSheet
          title="Configurations"
          configs={configs}
          chosenId={id}
          onPick={onSwitch}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === 'compare' && (
        <ConfigsSheet
          title="Compare with"
          configs={configs.filter((other) => other.id !== id)}
          onPick={(otherId) => navigation.navigate('CompareConfigs', { ids: [id, otherId] })}
          onClose={() => setSheet(null)}
        />
      )}
    </Page>
  );
}
