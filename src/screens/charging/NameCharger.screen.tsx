import type { StaticScreenProps } from '@react-navigation/native';
import { NameForm } from '@/components/forms/NameForm';
import { useRenameChargerMutation } from '@/state/charging.api';

export function NameChargerScreen({ route }: StaticScreenProps<{ id: string; name: string }>) {
  const [renameCharger] = useRenameChargerMutation();
  return (
    <NameForm
      label="Charger name"
      hint="Such as “20 W plug, white cable”."
      name={route.params.name}
      onSave={(name) => renameCharger({ id: route.params.id, name })}
    />
  );
}
