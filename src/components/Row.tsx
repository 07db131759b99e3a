import { ListGroup } from 'heroui-native/list-group';
import type { LucideIcon } from 'lucide-react-native';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Glyph } from './Glyph';
import { Figure } from './Type';
import { useIsCramped } from './use-is-cramped';

interface RowContent {
  title: string;
  description?: string | null;
  icon?: LucideIcon;
  /** Null reads "Not available". Leave it out for a row that has no value. */
  value?: string | null;
  accessory?: ReactNode;
}

interface RowProps extends RowContent {
  onPress?(): void;
  /** Offered to screen readers and switch controls, in place of a swipe. */
  onDelete?(): void;
}

/** A row of a `Group`. With `onPress` it leads somewhere, and shows a chevron. */
export function Row({ onPress, onDelete, ...content }: RowProps) {
  if (!onPress) {
    return (
      <View accessible role="listitem" className="flex-row items-center gap-3 p-4">
        <RowBody {...content} />
      </View>
    );
  }
  return (
    <ListGroup.Item
      role="button"
      accessibilityActions={onDelete && [{ name: 'delete', label: 'Delete' }]}
      onAccessibilityAction={onDelete}
      onPress={() => onPress()}
      className="active:bg-default"
    >
      <RowBody {...content} />
      <ListGroup.ItemSuffix />
    </ListGroup.Item>
  );
}

interface CheckRowProps extends RowContent {
  role?: 'checkbox' | 'radio';
  isChecked: boolean;
  onPress(): void;
}

export function CheckRow({ role = 'checkbox', isChecked, onPress, ...content }: CheckRowProps) {
  return (
    <ListGroup.Item
      role={role}
      aria-checked={isChecked}
      onPress={() => onPress()}
      className="active:bg-default"
    >
      <RowBody {...content} />
      <Glyph
        icon={isChecked ? CircleCheck : Circle}
        color={isChecked ? 'accent' : 'muted'}
        size={24}
      />
    </ListGroup.Item>
  );
}

function RowBody({ title, description, icon, value, accessory }: RowContent) {
  const isStacked = useIsCramped(300);
  const hasValue = value !== undefined;
  return (
    <>
      {icon && <Glyph icon={icon} />}
      <ListGroup.ItemContent>
        <ListGroup.ItemTitle>{title}</ListGroup.ItemTitle>
        {description ? <ListGroup.ItemDescription>{description}</ListGroup.ItemDescription> : null}
        {hasValue && isStacked && <Figure value={value} className="font-semibold text-base" />}
      </ListGroup.ItemContent>
      {hasValue && !isStacked && (
        <View className="max-w-1/2">
          <Figure value={value} className="text-right font-semibold text-base" />
        </View>
      )}
      {accessory}
    </>
  );
}
