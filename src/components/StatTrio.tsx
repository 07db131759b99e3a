import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { IconDisc } from './Glyph';
import { Caption, Figure } from './Type';
import { useIsCramped } from './use-is-cramped';

interface Stat {
  icon: LucideIcon;
  label: string;
  value: string | null;
}

/** Three figures in columns split by hairlines, or in rows where columns would not fit. */
export function StatTrio({ stats }: { stats: Stat[] }) {
  const isCramped = useIsCramped(320);
  return (
    <View className={isCramped ? 'gap-4' : '-mx-2 flex-row'}>
      {stats.map(({ icon, label, value }, index) => (
        <View
          key={label}
          accessible
          role="listitem"
          className={clsx(
            'items-center',
            isCramped ? 'flex-row gap-3' : 'flex-1 gap-2 border-border',
            !isCramped && index > 0 && 'border-l',
          )}
        >
          <IconDisc icon={icon} />
          <View className={isCramped ? 'flex-1' : 'items-center'}>
            <View className="min-h-7 justify-center">
              <Figure hasSmallUnit value={value} className="text-lg" />
            </View>
            <Caption className={clsx('font-medium text-xs', !isCramped && 'px-1 text-center')}>
              {label}
            </Caption>
          </View>
        </View>
      ))}
    </View>
  );
}
