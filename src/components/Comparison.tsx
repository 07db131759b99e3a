import { clsx } from 'clsx';
import { View } from 'react-native';
import type { Pair } from '@/domain/pair';
import { Tag, type TagProps } from './Tag';
import { Body, Caption, Figure } from './Type';

/** The names of the two columns. */
export function ComparisonHeads({ names }: { names: Pair<string> }) {
  return (
    <View className="flex-row gap-6 px-4">
      {names.map((name, column) => (
        <Body key={column} role="heading" className="flex-1 font-semibold">
          {name}
        </Body>
      ))}
    </View>
  );
}

interface ComparisonRowProps {
  label: string;
  values: Pair<string | null>;
  /** Says in words how the two differ. */
  tag?: TagProps | null;
  isHighlighted?: boolean;
}

export function ComparisonRow({ label, values, tag, isHighlighted }: ComparisonRowProps) {
  return (
    <View
      accessible
      role="listitem"
      className={clsx('gap-1 px-4 py-3', isHighlighted && 'bg-accent/10')}
    >
      <View className="min-h-6 flex-row items-center gap-3">
        <Caption className="flex-1">{label}</Caption>
        {tag && <Tag {...tag} />}
      </View>
      <View className="flex-row gap-6">
        {values.map((value, column) => (
          <View key={column} className="flex-1 justify-center">
            <Figure value={value} className="font-semibold text-base" />
          </View>
        ))}
      </View>
    </View>
  );
}
