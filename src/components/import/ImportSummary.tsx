import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import type { Format } from '@/domain/format';
import { dotted } from '@/domain/text';
import type { ImportOutcome } from '@/services/import/outcome';
import { useAppDispatch, useFormat } from '@/state/hooks';
import { summaryDismissed, type ImportedItem } from '@/state/import.slice';
import { RoundAction } from '../Action';
import { Glyph } from '../Glyph';
import { Panel } from '../Panel';
import { Body, Caption } from '../Type';
import { useAnnouncement } from '../use-announcement';

export function ImportSummary({ items }: { items: ImportedItem[] }) {
  const dispatch = useAppDispatch();
  const format = useFormat();
  const count = (kind: ImportOutcome['kind']) =>
    items.filter(({ outcome }) => outcome.kind === kind).length;
  const added = count('added') + count('restored');

  const title = added > 0 ? 'Import finished' : 'No record was added';
  useAnnouncement(title);

  return (
    <Panel
      title={title}
      subtitle={dotted(
        `${added} added`,
        count('duplicate') > 0 && format.count(count('duplicate'), 'duplicate'),
        count('refused') > 0 && `${count('refused')} refused`,
        count('skipped') > 0 && `${count('skipped')} skipped`,
      )}
      accessory={
        <RoundAction label="Dismiss" icon={X} onPress={() => dispatch(summaryDismissed())} />
      }
    >
      {items.map((item, index) => (
        <ItemRemarks key={index} {...item} />
      ))}
    </Panel>
  );
}

function ItemRemarks({ name, outcome }: ImportedItem) {
  const [headline, ...details] = remarksOn(outcome, useFormat());
  if (!headline) return null;

  const isRefused = outcome.kind === 'refused';
  return (
    <View className="flex-row gap-3">
      <Glyph icon={isRefused ? CircleAlert : Info} color={isRefused ? 'danger' : 'accent'} />
      <View className="flex-1 gap-0.5">
        <Body className="font-medium text-sm">{headline}</Body>
        {details.map((detail) => (
          <Caption key={detail}>{detail}</Caption>
        ))}
        <Caption numberOfLines={1} ellipsizeMode="middle" className="text-xs">
          {name}
        </Caption>
      </View>
    </View>
  );
}

/** Empty for a file about which there is nothing more to say. */
function remarksOn(outcome: ImportOutcome, format: Format): string[] {
  switch (outcome.kind) {
    case 'refused':
      return [outcome.message, outcome.cause];
    case 'duplicate':
      return [outcome.addedDrain ? 'Already saved. Its new drain was added.' : 'Already saved.'];
    case 'restored': {
      const counts = Object.entries(outcome.counts)
        .filter(([, count]) => count > 0)
        .map(([noun, count]) => format.count(count, noun));
      return [
        'The backup was restored.',
        counts.length > 0
          ? `New here: ${counts.join(', ')}.`
          : 'Everything in it was here already.',
      ];
    }
    case 'skipped':
      return [];
    case 'added': {
      const days = outcome.reading?.historyDays ?? 0;
      return [
        ...outcome.notes,
        ...(days > 0 ? [`${format.count(days, 'day')} of battery history came with it.`] : []),
        ...(outcome.addedConfig ? ['Its configuration is in Device Info.'] : []),
      ];
    }
  }
}
