import type { StaticScreenProps } from '@react-navigation/native';
import { NameForm } from '@/components/forms/NameForm';
import { useRenameConfigMutation } from '@/state/configs.api';

export function RenameConfigScreen({ route }: StaticScreenProps<{ id: string; name: string }>) {
  const [renameConfig] = useRenameConfigMutation();
  return (
    <NameForm
      label="Configuration name"
      hint="The name goes along when you share it."
      name={route.params.name}
      onSave={(name) => renameConfig({ id: route.params.id, name })}
    />
  );
}
