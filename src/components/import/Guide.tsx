import { clsx } from 'clsx';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pointer from 'lucide-react-native/icons/pointer';
import { useState } from 'react';
import { View } from 'react-native';
import { Action, ActionRow } from '../Action';
import { Glyph } from '../Glyph';
import { Panel } from '../Panel';
import { StepTrack } from '../StepTrack';
import { Body, Headline, Overline } from '../Type';
import type { GuideStep } from './guides';

export function Guide({ name, steps }: { name: string; steps: GuideStep[] }) {
  const [index, setIndex] = useState(0);
  const step = steps[index];
  if (!step) return null;

  return (
    <Panel>
      <StepTrack index={index} count={steps.length} />
      <View className="gap-1">
        <Overline>{name}</Overline>
        <Headline>{step.title}</Headline>
        <Body className="text-muted">{step.text}</Body>
      </View>
      <TapPath path={step.path} />
      <ActionRow>
        <Action isInRow label="Back" isDisabled={index === 0} onPress={() => setIndex(index - 1)} />
        <Action
          isInRow
          label="Next"
          isDisabled={index === steps.length - 1}
          onPress={() => setIndex(index + 1)}
        />
      </ActionRow>
    </Panel>
  );
}

function TapPath({ path }: { path: string[] }) {
  return (
    <View accessible className="gap-2 rounded-2xl bg-surface-secondary p-3">
      {path.map((label, index) => {
        const isLast = index === path.length - 1;
        return (
          <View key={label} className="flex-row items-center gap-2">
            <Glyph
              icon={isLast ? Pointer : ChevronRight}
              color={isLast ? 'accent' : 'muted'}
              size={16}
            />
            <Body className={clsx('flex-1 text-sm', isLast && 'font-semibold')}>{label}</Body>
          </View>
        );
      })}
    </View>
  );
}
