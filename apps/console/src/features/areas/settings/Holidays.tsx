import { crossesMidnight } from '@errand/domain';
import { workingDate } from '@errand/domain/schedule';
import { formatTimeOfDay, locale } from '@errand/messages';
import { tc } from '@errand/messages/console';
import { ActionIcon, Box, Button, Group, Stack, Text, TextInput } from '@mantine/core';
import { X } from 'lucide-react';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { Panel } from '@/components/Page';
import { ErrorNotice } from '@/components/states';
import { useValidForm } from '@/components/useValidForm';
import { nowMs } from '@/data/client';
import { useCommand } from '@/data/useCommand';
import { type AreaProps, asSeen } from '../areaData';
import { beside } from '../beside';
import { useUnsaved } from '../LeaveGuard';

const longDate = new Intl.DateTimeFormat(locale, { dateStyle: 'full', timeZone: 'UTC' });

/** Each addition and removal is saved at once, and takes past holidays off the list. */
export function Holidays({ area }: AreaProps): ReactNode {
  const now = new Date(nowMs());
  // Until the next opening, yesterday's holiday is what keeps the small hours closed.
  const first = workingDate(area, now);
  const ahead = area.holidays.filter((date) => date >= first);
  const adding = useCommand('setAreaHolidays');
  const removing = useCommand('setAreaHolidays');

  const date = z.iso
    .date(tc('areas.holidays.invalid'))
    .refine((typed) => typed === '' || typed >= first, tc('areas.holidays.past'))
    .refine((typed) => !ahead.includes(typed), tc('areas.holidays.listed'));
  const form = useValidForm(z.object({ date }), { date: '' }, async (typed) => {
    await adding.mutateAsync({ ...asSeen(area), holidays: [...ahead, typed.date] });
    form.fields.reset();
  });
  useUnsaved(form.fields.values.date !== '');

  return (
    <Panel title={tc('areas.holidays.title')}>
      <Stack>
        <Text c="dimmed">
          {tc('areas.holidays.intro')}{' '}
          {crossesMidnight(area.hours) &&
            tc('areas.holidays.overnight', { close: formatTimeOfDay(area.hours.closeMinute) })}
        </Text>
        <form noValidate onSubmit={form.submit}>
          <TextInput
            type="date"
            min={first}
            label={tc('areas.holidays.date')}
            inputContainer={beside(
              <Button type="submit" variant="default" loading={form.isSending}>
                {tc('areas.holidays.add')}
              </Button>,
            )}
            {...form.fields.getInputProps('date')}
          />
        </form>
        <ErrorNotice error={form.error ?? removing.error} />
        {ahead.length === 0 && <Text c="dimmed">{tc('areas.holidays.none')}</Text>}
        {ahead.length > 0 && (
          <Box component="ul" m={0} p={0}>
            {ahead.map((holiday) => {
              const name = longDate.format(new Date(holiday));
              return (
                <Group
                  key={holiday}
                  component="li"
                  justify="space-between"
                  py={6}
                  style={{ borderTop: '1px solid var(--line)' }}
                >
                  <Text>{name}</Text>
                  <ActionIcon
                    variant="subtle"
                    color="neutral"
                    aria-label={tc('areas.holidays.remove', { date: name })}
                    disabled={removing.isPending}
                    onClick={() =>
                      removing.mutate({ ...asSeen(area), holidays: ahead.filter((other) => other !== holiday) })
                    }
                  >
                    <X size={16} />
                  </ActionIcon>
                </Group>
              );
            })}
          </Box>
        )}
      </Stack>
    </Panel>
  );
}
