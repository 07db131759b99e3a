import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';
import { Caption } from './Type';

interface ChoiceStripProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

/** A few options side by side, of which one is chosen. They wrap when the text is large. */
export function ChoiceStrip<Value>({ label, options, value, onChange }: ChoiceStripProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap rounded-3xl bg-fill">
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            className="min-h-11 min-w-11 max-w-full grow p-1 active:opacity-60"
          >
            <View
              className={clsx('grow justify-center rounded-3xl px-2', isChosen && 'bg-segment')}
            >
              <Caption className={clsx('text-center font-medium', isChosen && 'text-foreground')}>
                {option.label}
              </Caption>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
