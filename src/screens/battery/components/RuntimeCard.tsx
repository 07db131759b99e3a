import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { Panel } from '@/components/Panel';
import { Remark } from '@/components/Remark';
import { Tag } from '@/components/Tag';
import { Body, Caption, Figure } from '@/components/Type';
import { useLivePower } from '@/components/use-live-power';
import { DISCLAIMERS } from '@/domain/disclaimers';
import {
  LIGHT_USE_SCREEN_MINUTES,
  MIN_CONFIDENT_DAYS,
  MIN_SAMPLES,
  predictRuntime,
  type RuntimePrediction,
  type RuntimeRange,
} from '@/domain/drain/runtime';
import type { UsageSpan } from '@/domain/drain/usage';
import type { Format } from '@/domain/format';
import { dotted } from '@/domain/text';
import { useFormat } from '@/state/hooks';

const USES = {
  usualDay: { title: 'Your usual day', meaning: null },
  screenOn: { title: 'Screen on', meaning: null },
  lightUse: { title: 'Light use', meaning: `screen on ${LIGHT_USE_SCREEN_MINUTES} min an hour` },
  standby: { title: 'Standby', meaning: null },
};

export function RuntimeCard({ usage, isThisPhone }: { usage: UsageSpan[]; isThisPhone: boolean }) {
  const format = useFormat();
  const power = useLivePower();
  const levelPct = isThisPhone ? power.levelPct : null;
  const { predictions, isLowConfidence } = predictRuntime(usage, levelPct ?? 100);

  return (
    <Panel
      title="Runtime"
      subtitle={levelPct === null ? 'From a full charge' : `From ${format.pct(levelPct)} now`}
      accessory={
        isLowConfidence && <Tag label="Low confidence" tone="warning" icon={TriangleAlert} />
      }
    >
      {predictions.map((prediction) => (
        <PredictionRow key={prediction.use} {...prediction} />
      ))}
      {isLowConfidence && (
        <Caption>
          {`Some of this rests on fewer than ${MIN_CONFIDENT_DAYS} days of data. The ranges steady as you import more days.`}
        </Caption>
      )}
      <Remark>{DISCLAIMERS.runtime}</Remark>
    </Panel>
  );
}

function PredictionRow({ use, sampleCount, range }: RuntimePrediction) {
  const format = useFormat();
  const { title, meaning } = USES[use];
  return (
    <View accessible role="listitem">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Body className="font-medium">{title}</Body>
        {range ? (
          <Figure value={writeRange(range, format)} className="text-lg" />
        ) : (
          <Caption>
            {sampleCount < MIN_SAMPLES ? `Needs ${MIN_SAMPLES} samples` : 'No drain seen'}
          </Caption>
        )}
      </View>
      <Caption className="text-xs">{dotted(format.count(sampleCount, 'sample'), meaning)}</Caption>
    </View>
  );
}

function writeRange({ lowHours, highHours }: RuntimeRange, format: Format): string {
  const write = lowHours < 10 ? format.tenths : format.whole;
  if (highHours === null) return `at least ${write(lowHours)} h`;
  if (write(lowHours) === write(highHours)) return `about ${write(lowHours)} h`;
  return `${write(lowHours)}–${write(highHours)} h`;
}
