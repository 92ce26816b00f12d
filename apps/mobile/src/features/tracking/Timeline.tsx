import type { TaskView } from '@errand/contract';
import { lifecycle, type Move } from '@errand/domain';
import { formatAreaTime, formatWhen, t } from '@errand/messages';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { nowMs } from '@/data/client';
import { Column, Row, radius, Section, space, Text, useTheme } from '@/ui';

const USUAL_COURSE: readonly Move[] = ['book', 'assign', 'set_off', 'arrive', 'complete'];

interface Step {
  move: Move;
  /** Null for a step that is still to come. */
  when: string | null;
}

function stepsOf({ timeline, status }: TaskView): Step[] {
  const done = timeline.map(({ move, at }, index) => {
    const isSameDay = timeline[index - 1]?.at.slice(0, 10) === at.slice(0, 10);
    return { move, when: isSameDay ? formatAreaTime(at) : formatWhen(at, nowMs()) };
  });
  const reached = USUAL_COURSE.findIndex((move) => lifecycle[move].to === status);
  const ahead = reached < 0 ? [] : USUAL_COURSE.slice(reached + 1);
  return [...done, ...ahead.map((move) => ({ move, when: null }))];
}

export function Timeline({ task }: { task: TaskView }): ReactNode {
  const { colors } = useTheme();
  const steps = stepsOf(task).map((step, index) => ({ ...step, index }));
  return (
    <Section title={t('tracking.progress')} gap="none">
      {steps.map(({ move, when, index }) => {
        const step = t(`tracking.step.${move}`);
        const next = steps[index + 1];
        const dot = when
          ? { borderColor: colors.accent, backgroundColor: colors.accent }
          : { borderColor: colors.outline };
        return (
          <Row
            key={index}
            accessible
            role="group"
            aria-label={when ? `${step}, ${when}` : t('tracking.stepAhead', { step })}
            align="stretch"
          >
            <Column gap="none" align="center" style={styles.rail}>
              <View style={[styles.dot, dot]} />
              {next ? (
                <View style={[styles.leg, { backgroundColor: next.when ? colors.accent : colors.line }]} />
              ) : null}
            </Column>
            <Row grow wrap gap="none" justify="space-between" style={next && { paddingBottom: space.md }}>
              <Text bold={index === task.timeline.length - 1} color={when ? 'text' : 'muted'}>
                {step}
              </Text>
              <Text variant="secondary" tabular color="muted">
                {when}
              </Text>
            </Row>
          </Row>
        );
      })}
    </Section>
  );
}

const styles = StyleSheet.create({
  rail: { width: 24 },
  dot: { width: 12, height: 12, marginTop: 6, borderRadius: radius.round, borderWidth: 2 },
  leg: { flex: 1, width: 2, marginBottom: -6 },
});
