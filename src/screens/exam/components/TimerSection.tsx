import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { Pressable } from '@/components/ui/Pressable';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';
import { EXAM_TIME_LIMIT_MINUTES } from '@/features/exam/exam-limits';

const STEP_MINUTES = 5;
const PRESETS = [5, 15, 30, 60, 120].map((minutes) => ({ value: minutes, label: String(minutes) }));

export type TimerSetting = { isEnabled: boolean; minutes: number };

type TimerSectionProps = { timer: TimerSetting; onChange: (timer: TimerSetting) => void };

export function TimerSection({ timer, onChange }: TimerSectionProps): ReactNode {
  function setMinutes(minutes: number): void {
    onChange({ ...timer, minutes });
  }

  return (
    <Section
      title="Timer"
      trailing={
        <Pressable
          role="switch"
          aria-label="Timer"
          aria-checked={timer.isEnabled}
          className="-my-2 min-h-target justify-center"
          onPress={() => onChange({ ...timer, isEnabled: !timer.isEnabled })}
        >
          <Toggle isChecked={timer.isEnabled} />
        </Pressable>
      }
    >
      {timer.isEnabled && (
        <Card className="gap-element">
          <Stepper
            {...EXAM_TIME_LIMIT_MINUTES}
            step={STEP_MINUTES}
            unit="minutes"
            value={timer.minutes}
            onChange={setMinutes}
          />
          <SegmentedControl
            accessibilityLabel="Minutes"
            segments={PRESETS}
            value={timer.minutes}
            onChange={setMinutes}
          />
        </Card>
      )}
      <Text variant="caption" color="muted-foreground">
        {timer.isEnabled
          ? 'The clock keeps running if you leave the app. Anything unanswered when time is up counts as missed.'
          : 'Take as long as you need.'}
      </Text>
    </Section>
  );
}
