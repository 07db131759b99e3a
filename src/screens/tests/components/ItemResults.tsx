import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { RoundAction } from '@/components/Action';
import { Group } from '@/components/Group';
import { Row } from '@/components/Row';
import { Tag, type TagProps } from '@/components/Tag';
import {
  ITEM_NAMES,
  RESULT_NAMES,
  wasDenied,
  type ItemResult,
  type Report,
} from '@/domain/inspection/report';

export function ItemResults({ report }: { report: Report }) {
  const navigation = useNavigation();
  const { id: reportId, items, isOfThisPhone } = report;
  return (
    <Group
      caption="Manual tests"
      footnote={isOfThisPhone ? 'Tap an arrow to retest that item alone.' : undefined}
    >
      {items.map((entry) => (
        <View key={entry.item} className="flex-row items-center">
          <View className="flex-1">
            <Row
              title={ITEM_NAMES[entry.item]}
              description={entry.note}
              accessory={<Tag {...tagOf(entry)} />}
            />
          </View>
          {isOfThisPhone && (
            <View className="-ml-2 pr-3">
              <RoundAction
                label={`Retest ${ITEM_NAMES[entry.item]}`}
                icon={RotateCcw}
                onPress={() => navigation.navigate('ManualTest', { reportId, retest: entry.item })}
              />
            </View>
          )}
        </View>
      ))}
    </Group>
  );
}

function tagOf(entry: ItemResult): TagProps {
  const label = RESULT_NAMES[entry.result];
  if (entry.result === 'pass') return { label, tone: 'success', icon: Check };
  if (entry.result !== 'fail') return { label };
  // A denied permission says nothing about the hardware.
  return wasDenied(entry) ? { label, tone: 'warning' } : { label, tone: 'danger', icon: X };
}
