import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import BatteryPlus from 'lucide-react-native/icons/battery-plus';
import Copy from 'lucide-react-native/icons/copy';
import { Action } from '@/components/Action';
import { Explainer } from '@/components/Explainer';
import { Caption } from '@/components/Type';
import type { DatedFigures } from '@/domain/battery/continuity';
import type { Format } from '@/domain/format';
import type { YesNoQuestion } from '@/services/import/questions';
import { useAppDispatch, useFormat } from '@/state/hooks';
import { yesNoAnswered } from '@/state/import.slice';

export function YesOrNo({ question, fileName }: { question: YesNoQuestion; fileName: string }) {
  const dispatch = useAppDispatch();
  const { yes, no, ...explanation } = wordingOf(question, useFormat());
  return (
    <>
      <Explainer {...explanation}>
        <Action label={no} onPress={() => dispatch(yesNoAnswered(false))} />
        <Action label={yes} onPress={() => dispatch(yesNoAnswered(true))} />
      </Explainer>
      <Caption className="text-center">{fileName}</Caption>
    </>
  );
}

function wordingOf(question: YesNoQuestion, format: Format) {
  const cyclesOn = ({ cycleCount, measuredAt }: DatedFigures) =>
    `${format.whole(cycleCount)} on ${format.date(measuredAt)}`;

  switch (question.kind) {
    case 'saveDuplicate':
      return {
        icon: Copy,
        title: 'This may be a duplicate',
        text: `${question.deviceName} already has a record from ${format.dateTime(question.measuredAt)}. A day’s drain is never counted twice.`,
        no: question.hasNewDrain ? 'Add only its new drain' : 'Skip it',
        yes: 'Save anyway',
      };
    case 'samePhone':
      return {
        icon: ArchiveRestore,
        title: 'Was this backup made on this phone?',
        text: 'Everything is restored either way. Another phone’s battery is kept as a device of its own.',
        no: 'No, on another phone',
        yes: 'Yes, on this phone',
      };
    case 'batteryReplaced':
      return {
        icon: BatteryPlus,
        title: 'Was the battery replaced?',
        text: `The cycles of ${question.deviceName} would fall from ${cyclesOn(question.fall.earlier)} to ${cyclesOn(question.fall.later)}. Trends start again at a new battery.`,
        no: 'No, this is another device',
        yes: 'Yes, it was replaced',
      };
  }
}
