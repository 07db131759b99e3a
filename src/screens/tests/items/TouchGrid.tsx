import { clsx } from 'clsx';
import { range } from 'd3-array';
import { memo } from 'react';
import { View } from 'react-native';

export const COLUMNS = 7;
export const ROWS = 14;

// A drag changes one cell at a time, and must not redraw the other 97.
const Cell = memo(function Cell({ isFilled }: { isFilled: boolean }) {
  return (
    <View
      className={clsx('flex-1 border border-background', isFilled ? 'bg-accent' : 'bg-border')}
    />
  );
});

/** Cells are numbered row by row, from the top left. */
export function TouchGrid({ filled }: { filled: ReadonlySet<number> }) {
  return (
    <View className="pointer-events-none flex-1">
      {range(ROWS).map((row) => (
        <View key={row} className="flex-1 flex-row rtl:flex-row-reverse">
          {range(COLUMNS).map((column) => (
            <Cell key={column} isFilled={filled.has(row * COLUMNS + column)} />
          ))}
        </View>
      ))}
    </View>
  );
}
