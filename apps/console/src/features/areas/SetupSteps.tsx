import type { ManagedArea } from '@errand/contract';
import { tc } from '@errand/messages/console';
import { Anchor, Box, Group, SimpleGrid, Text, ThemeIcon } from '@mantine/core';
import { Check } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';

const STEPS = ['boundary', 'places', 'rates'] as const;
type Step = (typeof STEPS)[number];

export function stepsLeft(area?: ManagedArea): Step[] {
  const isDone = { boundary: area, places: area?.placeCount, rates: area?.areRatesConfirmed };
  return STEPS.filter((step) => !isDone[step]);
}

/** The way from nothing to a first booking. With an area, each step that is left leads to its tab. */
export function SetupSteps({ area }: { area?: ManagedArea }): ReactNode {
  const left = stepsLeft(area);
  return (
    <SimpleGrid component="ol" cols={{ base: 1, md: 3 }} m={0} p={0}>
      {STEPS.map((step, index) => {
        const isDone = !left.includes(step);
        const title = tc(`areas.steps.${step}.title`);
        return (
          <Group key={step} component="li" gap="sm" wrap="nowrap" align="flex-start">
            <ThemeIcon
              radius="xl"
              fw={600}
              variant={step === left[0] ? 'filled' : 'light'}
              color={isDone || step === left[0] ? 'accent' : 'neutral'}
            >
              {isDone ? <Check size={16} /> : index + 1}
            </ThemeIcon>
            <Box>
              {area && !isDone ? (
                <Anchor component={Link} to={`?tab=${step}`} fw={600} display="block">
                  {title}
                </Anchor>
              ) : (
                <Text fw={600}>{title}</Text>
              )}
              <Text c="dimmed">{isDone ? tc('areas.steps.done') : tc(`areas.steps.${step}.text`)}</Text>
            </Box>
          </Group>
        );
      })}
    </SimpleGrid>
  );
}
