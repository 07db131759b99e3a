import { useNavigation } from '@react-navigation/native';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { Action, ActionRow } from '@/components/Action';
import { ImportAction } from '@/components/import/ImportAction';

export function AddReading() {
  const navigation = useNavigation();
  return (
    <ActionRow>
      <ImportAction isInRow label="Import" tone="main" />
      <Action
        isInRow
        label="Type a reading"
        icon={Keyboard}
        onPress={() => navigation.navigate('TypeReading')}
      />
    </ActionRow>
  );
}
