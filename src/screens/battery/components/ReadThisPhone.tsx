import { useNavigation } from '@react-navigation/native';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Toast from 'react-native-toast-message';
import { Action } from '@/components/Action';
import { Warning } from '@/components/Warning';
import { useReadThisPhoneMutation } from '@/state/battery.api';
import { GAUGE_PROBLEMS } from '../gauge-wording';

export function ReadThisPhone() {
  const navigation = useNavigation();
  const [readThisPhone, { data: outcome, isLoading }] = useReadThisPhoneMutation();
  const problem = outcome && GAUGE_PROBLEMS[outcome];

  async function read() {
    const { data } = await readThisPhone(null);
    if (data === 'needsDesignCapacity') navigation.navigate('DesignCapacity');
    if (data === 'saved') Toast.show({ text1: 'A new record was saved.' });
  }

  return (
    <>
      {problem && <Warning>{problem}</Warning>}
      <Action
        label="Read from this phone"
        icon={ScanLine}
        tone="main"
        isDisabled={isLoading}
        onPress={read}
      />
    </>
  );
}
