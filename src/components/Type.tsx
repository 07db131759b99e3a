import { cn } from 'heroui-native/utils';
import { Text, type TextProps } from 'react-native';
import { NOT_AVAILABLE } from '@/domain/disclaimers';

// Text that is large already grows less with the system's text size, so that it still fits.
const LARGE_TEXT_GROWTH = 1.4;

export function Headline({ className, ...props }: TextProps) {
  return (
    <Text
      role="heading"
      maxFontSizeMultiplier={LARGE_TEXT_GROWTH}
      className={cn('font-bold text-2xl tracking-tight text-foreground', className)}
      {...props}
    />
  );
}

export function Body({ className, ...props }: TextProps) {
  return <Text className={cn('font-normal text-base text-foreground', className)} {...props} />;
}

export function Caption({ className, ...props }: TextProps) {
  return <Text className={cn('font-normal text-sm text-muted', className)} {...props} />;
}

export function Overline({ className, ...props }: TextProps) {
  return (
    <Text
      maxFontSizeMultiplier={LARGE_TEXT_GROWTH}
      className={cn('font-semibold text-xs uppercase text-muted', className)}
      {...props}
    />
  );
}

interface FigureProps {
  value: string | null;
  className?: string;
  /** Sets whatever follows the last digit in smaller type. */
  hasSmallUnit?: boolean;
}

/** A measured value. An unknown one reads "Not available", and is never a zero or a dash. */
export function Figure({ value, className, hasSmallUnit }: FigureProps) {
  if (value === null) return <Caption>{NOT_AVAILABLE}</Caption>;
  const unitStart = hasSmallUnit ? value.search(/\D*$/) : value.length;
  return (
    <Text
      maxFontSizeMultiplier={LARGE_TEXT_GROWTH}
      className={cn('font-bold text-xl tracking-tight text-foreground', className)}
    >
      {value.slice(0, unitStart)}
      {hasSmallUnit && <Text className="font-semibold text-xs">{value.slice(unitStart)}</Text>}
    </Text>
  );
}
