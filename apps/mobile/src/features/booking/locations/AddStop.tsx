import { t } from '@errand/messages';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';
import { currentPosition } from '@/device';
import { Chip, Column, IconButton, Notice, Row, TextField } from '@/ui';
import { MapPicker } from './MapPicker';
import { SearchResults } from './SearchResults';
import { type Spot, spotAt } from './stops';

const MAX_SEARCH_LENGTH = 200;

interface Props {
  areaId: string | undefined;
  stops: readonly Spot[];
  onAdd: (spot: Spot) => void;
}

/** The three ways to a stop: search, the current location and the map. */
export function AddStop({ areaId, stops, onAdd }: Props): ReactNode {
  const [typed, setTyped] = useState('');
  const [isPicking, setIsPicking] = useState(false);
  const text = typed.trim();

  const locate = useMutation({
    async mutationFn() {
      const result = await currentPosition();
      if (result.ok) onAdd(await spotAt(result.position));
      return result;
    },
  });

  function add(spot: Spot): void {
    onAdd(spot);
    setTyped('');
    setIsPicking(false);
    locate.reset();
    Keyboard.dismiss();
  }

  return (
    <Column>
      <TextField
        hideLabel
        icon="search"
        label={t('booking.locations.search')}
        placeholder={t(stops.length > 0 ? 'booking.locations.nextPlaceholder' : 'booking.locations.firstPlaceholder')}
        value={typed}
        onChangeText={setTyped}
        maxLength={MAX_SEARCH_LENGTH}
        autoCorrect={false}
        enterKeyHint="search"
        trailing={
          typed ? <IconButton icon="x" label={t('booking.locations.clear')} onPress={() => setTyped('')} /> : null
        }
      />
      {text ? <SearchResults text={text} near={stops.at(-1)} onPick={add} /> : null}
      <Row wrap gap="sm">
        <Chip
          icon="locate-fixed"
          label={t(locate.isPending ? 'booking.locations.locating' : 'booking.locations.useCurrent')}
          disabled={locate.isPending}
          onPress={locate.mutate}
        />
        <Chip label={t('booking.locations.pick')} onPress={() => setIsPicking(true)} />
      </Row>
      {locate.data?.ok === false ? (
        <Notice tone="warning" message={t(`booking.locations.${locate.data.reason}`)} />
      ) : null}
      {isPicking ? <MapPicker areaId={areaId} stops={stops} onPick={add} onClose={() => setIsPicking(false)} /> : null}
    </Column>
  );
}
