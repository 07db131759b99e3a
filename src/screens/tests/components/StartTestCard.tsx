import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import { useState } from 'react';
import { View } from 'react-native';
import { Action } from '@/components/Action';
import { IconDisc } from '@/components/Glyph';
import { Panel } from '@/components/Panel';
import { Sheet } from '@/components/Sheet';
import { Caption } from '@/components/Type';
import { DISCLAIMERS } from '@/domain/disclaimers';
import { ITEM_NAMES, TEST_ITEMS } from '@/domain/inspection/report';
import { usePreference } from '@/state/hooks';
import { useResumableQuery, useStartReportMutation } from '@/state/reports.api';
import { ITEMS } from '../items';

export function StartTestCard() {
  const navigation = useNavigation();
  const [isAcknowledged, setIsAcknowledged] = usePreference('selfCheckAcknowledged');
  const [isAsking, setIsAsking] = useState(false);
  const { data: unfinished } = useResumableQuery();
  const [startReport, { isLoading }] = useStartReportMutation();

  async function start() {
    setIsAsking(false);
    setIsAcknowledged(true);
    const { data: reportId } = await startReport();
    if (reportId) navigation.navigate('ManualTest', { reportId });
  }

  return (
    <Panel title="Hardware self-test" subtitle="Eight checks in about five minutes">
      <View className="-mx-2 flex-row flex-wrap gap-y-3">
        {TEST_ITEMS.map((item) => (
          <View key={item} className="w-1/4 items-center gap-1">
            <IconDisc icon={ITEMS[item].icon} size={20} />
            <Caption allowFontScaling={false} className="text-center text-xs">
              {ITEM_NAMES[item]}
            </Caption>
          </View>
        ))}
      </View>
      <Action
        label={unfinished ? 'Start another test' : 'Start Manual Test'}
        icon={Play}
        tone={unfinished ? 'plain' : 'main'}
        isDisabled={isLoading}
        onPress={isAcknowledged ? start : () => setIsAsking(true)}
      />
      {isAsking && (
        <Sheet
          title="Before you start"
          description={DISCLAIMERS.selfCheck}
          onClose={() => setIsAsking(false)}
        >
          <Action label="I understand" tone="main" onPress={start} />
        </Sheet>
      )}
    </Panel>
  );
}
