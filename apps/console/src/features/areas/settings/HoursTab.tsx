import type { ManagedArea } from '@errand/contract';
import { ALWAYS_OPEN, crossesMidnight, isAlwaysOpen, MINUTE_MS, parseTimeOfDay } from '@errand/domain';
import { tc } from '@errand/messages/console';
import { Checkbox, SimpleGrid, Text, TextInput } from '@mantine/core';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { announce } from '@/components/states';
import { useCommand } from '@/data/useCommand';
import { type AreaProps, asSeen } from '../areaData';
import { Columns } from '../Columns';
import { Holidays } from './Holidays';
import { SettingsPanel } from './SettingsPanel';
import { useSettingsForm } from './useSettingsForm';

const TypedHours = z
  .object({ isAllDay: z.boolean(), opens: z.string(), closes: z.string() })
  .transform((typed, context) => {
    if (typed.isAllDay) return ALWAYS_OPEN;
    const [openMinute, closeMinute] = [parseTimeOfDay(typed.opens), parseTimeOfDay(typed.closes)];
    if (openMinute !== null && closeMinute !== null && openMinute !== closeMinute) return { openMinute, closeMinute };
    const message = tc(openMinute === null || closeMinute === null ? 'areas.hours.invalid' : 'areas.hours.same');
    context.addIssue({ code: 'custom', path: [openMinute === null ? 'opens' : 'closes'], message });
    return z.NEVER;
  });

function typedHours({ hours }: ManagedArea): z.input<typeof TypedHours> {
  if (isAlwaysOpen(hours)) return { isAllDay: true, opens: '07:00', closes: '22:00' };
  const typed = (minute: number): string => new Date(minute * MINUTE_MS).toISOString().slice(11, 16);
  return { isAllDay: false, opens: typed(hours.openMinute), closes: typed(hours.closeMinute) };
}

export function HoursTab({ area }: AreaProps): ReactNode {
  const setHours = useCommand('setAreaHours');
  const form = useSettingsForm(area, TypedHours, typedHours, async (hours) => {
    const saved = await setHours.mutateAsync({ ...asSeen(area), ...hours });
    announce(tc('areas.hours.saved'));
    return saved;
  });
  const { fields } = form;
  const hours = TypedHours.safeParse(fields.values).data;

  return (
    <Columns split={6}>
      <SettingsPanel title={tc('areas.hours.title')} form={form} saveLabel={tc('areas.hours.save')}>
        <Text c="dimmed">{tc('areas.hours.intro', { timezone: area.timezone })}</Text>
        <Checkbox label={tc('areas.alwaysOpen')} {...fields.getInputProps('isAllDay', { type: 'checkbox' })} />
        {!fields.values.isAllDay && (
          <SimpleGrid cols={2}>
            <TextInput type="time" label={tc('areas.hours.opens')} {...fields.getInputProps('opens')} />
            <TextInput type="time" label={tc('areas.hours.closes')} {...fields.getInputProps('closes')} />
          </SimpleGrid>
        )}
        {hours && crossesMidnight(hours) && <Text c="dimmed">{tc('areas.hours.overnight')}</Text>}
      </SettingsPanel>
      <Holidays area={area} />
    </Columns>
  );
}
