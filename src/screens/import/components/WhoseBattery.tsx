import Keyboard from 'lucide-react-native/icons/keyboard';
import List from 'lucide-react-native/icons/list';
import Smartphone from 'lucide-react-native/icons/smartphone';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import { useState } from 'react';
import { View } from 'react-native';
import { Action } from '@/components/Action';
import { Group } from '@/components/Group';
import { Page } from '@/components/Page';
import { Row } from '@/components/Row';
import { Body, Caption, Headline } from '@/components/Type';
import type { DeviceChoice } from '@/domain/battery/device-choices';
import { dotted } from '@/domain/text';
import type { WhoseQuestion } from '@/services/import/questions';
import { useAppDispatch, useFormat } from '@/state/hooks';
import { deviceChosen } from '@/state/import.slice';
import { TypedDevice } from './TypedDevice';

export function WhoseBattery({
  question,
  fileName,
}: {
  question: WhoseQuestion;
  fileName: string;
}) {
  const { figures, choices, modelName } = question;
  const dispatch = useAppDispatch();
  const format = useFormat();
  const [opened, setOpened] = useState<'models' | 'typed' | null>(null);

  const needsDesign = figures.designCapacityMah === null;
  const hasOtherAnswers = [choices.thisPhone, choices.others, choices.models].flat().length > 0;
  const choose = (choice: DeviceChoice | null) => dispatch(deviceChosen(choice));
  const design = (choice: DeviceChoice) => needsDesign && format.mah(choice.designCapacityMah);

  if (opened === 'typed' || !hasOtherAnswers)
    return <TypedDevice question={question} onChoose={choose} />;

  return (
    <Page footer={<Action label="Skip" onPress={() => choose(null)} />}>
      <View className="gap-2 px-2">
        <Headline>Whose battery is this?</Headline>
        <Body className="text-muted">
          {needsDesign
            ? 'Health needs the capacity that the battery had when new, and this file does not state it. You can correct it later.'
            : 'Each device keeps a history of its own.'}
        </Body>
        <Caption>
          {dotted(
            modelName,
            format.mah(figures.fullChargeCapacityMah),
            figures.cycleCount !== null && format.count(figures.cycleCount, 'cycle'),
            fileName,
          )}
        </Caption>
      </View>

      <Group>
        {[...choices.thisPhone, ...choices.others].map((choice, index) => (
          <Row
            key={index}
            icon={choice.isThisPhone ? Smartphone : TabletSmartphone}
            title={choice.isThisPhone ? 'This phone' : choice.name}
            description={dotted(kindOf(choice), design(choice))}
            onPress={() => choose(choice)}
          />
        ))}
        {choices.models.length > 0 && (
          <Row icon={List} title="Another model" onPress={() => setOpened('models')} />
        )}
        <Row
          icon={Keyboard}
          title={needsDesign ? 'Type the design capacity' : 'Name a new device'}
          onPress={() => setOpened('typed')}
        />
      </Group>

      {opened === 'models' && (
        <Group caption="Models that fit this reading">
          {choices.models.map((model, index) => (
            <Row
              key={index}
              title={model.name}
              value={format.mah(model.designCapacityMah)}
              onPress={() => choose(model)}
            />
          ))}
        </Group>
      )}
    </Page>
  );
}

function kindOf({ id, name, isThisPhone }: DeviceChoice): string {
  if (isThisPhone) return name;
  return id === null ? 'Add it as a new device' : 'A saved device';
}
