import type { AreaView } from '@errand/contract';
import { isAlwaysOpen, MINUTE_MS } from '@errand/domain';
import { formatTimeOfDay, formatWhen, t } from '@errand/messages';
import { type ReactNode, useState } from 'react';
import { ErrorNotice } from '@/components/ErrorNotice';
import { useAreas } from '@/data/areas';
import { useNow } from '@/data/useNow';
import { Column, Dialog, IconButton, ListRow, Notice, SkeletonRows } from '@/ui';
import { useWhereabouts } from './useWhereabouts';

function describeHours({ hours, isOpenNow }: AreaView): string {
  if (isAlwaysOpen(hours)) return t(isOpenNow ? 'home.area.alwaysOpen' : 'home.area.usuallyOpen');
  return t('home.area.hours', { open: formatTimeOfDay(hours.openMinute), close: formatTimeOfDay(hours.closeMinute) });
}

function AvailabilityNotice({ areas, only }: { areas: AreaView[]; only: AreaView | undefined }): ReactNode {
  const nowMs = useNow(MINUTE_MS);
  const working = areas.filter((area) => area.isTakingBookings);
  if (working.length === 0) {
    return <Notice tone="warning" title={t('home.area.pausedTitle')} message={t('home.area.paused')} />;
  }
  if (working.some((area) => area.isOpenNow)) return null;
  const message = only?.opensAt
    ? t('home.area.closedUntil', { when: formatWhen(only.opensAt, nowMs) })
    : t('home.area.closed');
  return <Notice tone="warning" icon="clock" title={t('home.area.closedTitle')} message={message} />;
}

export function AreaBanner(): ReactNode {
  const { data: all, error, refetch } = useAreas();
  const { position, isChecking, wasAsked, check } = useWhereabouts();
  const around = useAreas(position).data;
  const [isListOpen, setListOpen] = useState(false);
  if (!all) return error ? <ErrorNotice error={error} onRetry={refetch} /> : <SkeletonRows count={1} />;
  if (all.length === 0) return <Notice tone="warning" title={t('errors.outside_area')} message={t('home.area.none')} />;

  const here = around?.find((area) => area.holdsPoint);
  const isOutside = around?.every((area) => area.holdsPoint === false);
  const areas = here ? [here] : all;
  const only = areas.length === 1 ? areas[0] : undefined;
  const locate = position ? undefined : (
    <IconButton
      icon="locate-fixed"
      variant="surface"
      label={t('home.area.check')}
      disabled={isChecking}
      onPress={check}
    />
  );
  return (
    <Column gap="sm">
      <ListRow
        icon="map-pin"
        tint="accent"
        title={only ? t('home.area.serving', { name: only.name }) : t('home.area.servingMany', { count: all.length })}
        detail={only ? describeHours(only) : t('home.area.seeAll')}
        onPress={all.length > 1 ? () => setListOpen(true) : undefined}
        trailing={locate}
      />
      {wasAsked && here ? <Notice tone="accent" message={t('home.area.inside')} /> : null}
      {wasAsked && !isChecking && !position ? <Notice message={t('home.area.notLocated')} /> : null}
      {isOutside ? (
        <Notice
          title={t('home.area.outsideTitle')}
          message={t('home.area.outside', { name: only?.name ?? t('home.area.anyArea') })}
        />
      ) : null}
      <AvailabilityNotice areas={areas} only={only} />
      <Dialog visible={isListOpen} title={t('home.area.listTitle')} onClose={() => setListOpen(false)}>
        <Column gap="none">
          {all.map((area) => (
            <ListRow
              key={area.id}
              icon="map-pin"
              title={area.name}
              detail={area.isTakingBookings ? describeHours(area) : t('home.area.pausedTitle')}
            />
          ))}
        </Column>
      </Dialog>
    </Column>
  );
}
