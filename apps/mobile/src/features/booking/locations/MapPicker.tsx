import type { LatLng } from '@errand/domain';
import { t } from '@errand/messages';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { AreaMap } from '@/components/AreaMap';
import { Button, Dialog } from '@/ui';
import { type Spot, spotAt, toPins } from './stops';

interface Props {
  areaId: string | undefined;
  stops: readonly Spot[];
  onPick: (spot: Spot) => void;
  onClose: () => void;
}

export function MapPicker({ areaId, stops, onPick, onClose }: Props): ReactNode {
  const { data: spot, mutate: name, isPending, variables: tapped } = useMutation({ mutationFn: spotAt });
  const pins: (LatLng & { label: string })[] = toPins(stops);
  if (tapped) pins.push({ ...tapped, label: '' });
  return (
    <Dialog
      visible
      title={t('booking.locations.pick')}
      message={spot?.address ?? t('booking.locations.pickHint')}
      onClose={onClose}
      footer={
        <Button
          label={t('booking.locations.pickConfirm')}
          disabled={!tapped}
          busy={isPending}
          onPress={() => spot && onPick(spot)}
        />
      }
    >
      <AreaMap interactive height={340} areaId={areaId} stops={pins} onPress={name} />
    </Dialog>
  );
}
