import { formatAreaDay, formatAreaTime, formatOwnTimeIfDifferent, t } from '@errand/messages';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Chip, ChoiceGroup, Column, Field, Row, Segmented, space } from '@/ui';
import { dateOf, type PartOfDay, partOfDay, partsOfDay, slotsByDay } from './slots';

interface Props {
  areaName: string;
  now: string;
  slots: readonly string[];
  value: string | null;
  onChange: (slot: string | null) => void;
}

export function SlotPicker({ areaName, now, slots, value, onChange }: Props): ReactNode {
  const [wantedDate, setWantedDate] = useState(value && dateOf(value));
  const [wantedPart, setWantedPart] = useState<PartOfDay>(value ? partOfDay(value) : 'morning');

  const days = slotsByDay(now, slots);
  const openDays = days.filter((each) => each.slots.length > 0);
  const day = openDays.find(({ date }) => date === wantedDate) ?? openDays[0];
  const daySlots = day?.slots ?? [];
  const openParts = partsOfDay.filter((each) => daySlots.some((slot) => partOfDay(slot) === each));
  const part = openParts.includes(wantedPart) ? wantedPart : openParts[0];
  const timeLabel = t('booking.timing.time', { area: areaName });

  return (
    <Column gap="lg">
      <ChoiceGroup
        layout="scroll"
        label={t('booking.timing.day')}
        options={days.map((each) => ({
          value: each.date,
          label: formatAreaDay(each.instant, Date.parse(now)),
          disabled: each.slots.length === 0,
        }))}
        value={day?.date}
        onChange={(date) => {
          setWantedDate(date);
          if (value && dateOf(value) !== date) onChange(null);
        }}
      />
      <Field label={timeLabel}>
        <Segmented
          label={t('booking.timing.partOfDay')}
          options={openParts.map((each) => ({ value: each, label: t(`booking.timing.${each}`) }))}
          value={part}
          onChange={setWantedPart}
        />
        <Row wrap role="radiogroup" aria-label={timeLabel} gap="none" align="stretch" style={{ margin: -space.xs }}>
          {daySlots
            .filter((slot) => partOfDay(slot) === part)
            .map((slot) => {
              const ownTime = formatOwnTimeIfDifferent(slot);
              return (
                <View key={slot} style={{ width: ownTime ? '50%' : '33.33%', padding: space.xs }}>
                  <Chip
                    label={formatAreaTime(slot)}
                    detail={ownTime ? t('booking.timing.ownTime', { time: ownTime }) : undefined}
                    selected={slot === value}
                    onPress={() => onChange(slot)}
                  />
                </View>
              );
            })}
        </Row>
      </Field>
    </Column>
  );
}
