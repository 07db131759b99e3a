import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import Heart from 'lucide-react-native/icons/heart';
import Play from 'lucide-react-native/icons/play';
import { Pressable, View } from 'react-native';
import { Glyph } from '@/components/Glyph';
import { Tag } from '@/components/Tag';
import { Caption } from '@/components/Type';
import type { MediaFinding } from '@/domain/media/finding';
import { dotted } from '@/domain/text';
import { useFormat } from '@/state/hooks';
import { Thumbnail } from './Thumbnail';

const THUMBNAIL_PX = 360;

export interface Selecting {
  isSelected(finding: MediaFinding): boolean;
  onToggle(finding: MediaFinding): void;
}

interface FindingCellProps extends Selecting {
  finding: MediaFinding;
  onOpen(finding: MediaFinding): void;
}

export function FindingCell({ finding, isSelected, onToggle, onOpen }: FindingCellProps) {
  const format = useFormat();
  const { assetId, fileName, bytes, isFavourite, isKeeper, isProtected } = finding;
  const isChecked = isSelected(finding);
  const name = dotted(fileName ?? finding.type, format.bytes(bytes), isFavourite && 'favourite');

  return (
    <View className="flex-1 overflow-hidden rounded-2xl">
      <Pressable
        role="button"
        aria-label={`View ${name}`}
        onPress={() => onOpen(finding)}
        className="flex-1 active:opacity-70"
      >
        <Thumbnail assetId={assetId} sidePx={THUMBNAIL_PX} fit="cover" />
        <View className="absolute bottom-1.5 left-1.5 flex-row items-center gap-1 rounded-full bg-black/70 px-2 py-0.5">
          {finding.type === 'video' && <Glyph icon={Play} color="accent-foreground" size={12} />}
          {isFavourite && <Glyph icon={Heart} color="accent-foreground" size={12} />}
          <Caption allowFontScaling={false} className="font-medium text-xs text-white">
            {format.bytes(bytes) ?? 'Size unknown'}
          </Caption>
        </View>
        {isChecked && <View className="absolute inset-0 rounded-2xl border-4 border-accent" />}
      </Pressable>
      {isProtected ? (
        <View className="pointer-events-none absolute top-1.5 right-1.5">
          <Tag label={isKeeper ? 'Keeper' : 'Kept'} />
        </View>
      ) : (
        <Pressable
          role="checkbox"
          aria-checked={isChecked}
          aria-label={`Select ${name}`}
          onPress={() => onToggle(finding)}
          className="absolute top-0 right-0 size-11 items-center justify-center"
        >
          <View
            className={clsx(
              'size-6 items-center justify-center rounded-full border-2 border-white',
              isChecked ? 'bg-accent' : 'bg-black/30',
            )}
          >
            {isChecked && (
              <Glyph icon={Check} color="accent-foreground" size={14} strokeWidth={3} />
            )}
          </View>
        </Pressable>
      )}
    </View>
  );
}
