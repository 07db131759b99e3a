import { ListGroup } from 'heroui-native/list-group';
import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Caption } from './Type';

interface GroupProps {
  caption?: string;
  footnote?: string;
  /** For a group that lies on a card or sheet. */
  isInset?: boolean;
  children: ReactNode;
}

/** Rows on one card, with hairlines between them. */
export function Group({ caption, footnote, isInset, children }: GroupProps) {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;
  return (
    <View className="gap-2">
      {caption && <GroupCaption>{caption}</GroupCaption>}
      <ListGroup className="p-0" variant={isInset ? 'secondary' : 'default'}>
        {rows.map((row, index) => (
          <View key={row.key} className={index > 0 ? 'border-t border-border' : ''}>
            {row}
          </View>
        ))}
      </ListGroup>
      {footnote && <Caption className="px-2">{footnote}</Caption>}
    </View>
  );
}

export function GroupCaption({ children }: { children: string }) {
  return (
    <Caption role="heading" className="px-2 font-medium">
      {children}
    </Caption>
  );
}
