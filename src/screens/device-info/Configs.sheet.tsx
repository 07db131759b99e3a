import { Group } from '@/components/Group';
import { CheckRow } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import type { DeviceConfig } from '@/domain/config/config';
import { useFormat } from '@/state/hooks';

const NONE =
  'There is no other yet. Import a second diagnosis, or a configuration that someone shared.';

interface ConfigsSheetProps {
  title: string;
  configs: DeviceConfig[];
  chosenId?: string;
  onPick(id: string): void;
  onClose(): void;
}

export function ConfigsSheet({ title, configs, chosenId, onPick, onClose }: ConfigsSheetProps) {
  const format = useFormat();

  function pick(id: string) {
    onClose();
    onPick(id);
  }

  return (
    <Sheet title={title} description={configs.length === 0 ? NONE : undefined} onClose={onClose}>
      <Group isInset>
        {configs.map(({ id, label, importedAt }) => (
          <CheckRow
            key={id}
            role="radio"
            title={label}
            description={`Imported ${format.date(importedAt)}`}
            isChecked={id === chosenId}
            onPress={() => pick(id)}
          />
        ))}
      </Group>
    </Sheet>
  );
}
