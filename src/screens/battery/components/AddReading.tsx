import { useNavigation } from '@react-navigation/native';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { View } from 'react-native';
import { Action, ActionRow } from '@/components/Action';
import { ImportAction } from '@/components/import/ImportAction';
import { useServices } from '@/state/hooks';
import { ReadThisPhone } from './ReadThisPhone';

export function AddReading() {
  const navigation = useNavigation();
  const hasGauge = useServices().phone.system === 'android';
  return (
    <View className="gap-2">
      {hasGauge && <ReadThisPhone />}
      <ActionRow>
        <ImportAction isInRow label="Import" tone={hasGauge ? 'plain' : 'main'} />
        <Action
          isInRow
          label="Type a reading"
          icon={Keyboard}
          onPress={() => navigation.navigate('TypeReading')}
        />
      </ActionRow>
    </View>
  );
}
