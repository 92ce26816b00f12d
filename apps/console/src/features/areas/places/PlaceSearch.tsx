import type { Place } from '@errand/contract';
import { tc } from '@errand/messages/console';
import { List, Stack, Text, TextInput } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import { keepPreviousData } from '@tanstack/react-query';
import L from 'leaflet';
import { Search } from 'lucide-react';
import { type ReactNode, useMemo, useState } from 'react';
import { AreaOutline, outlinePoints } from '@/components/map/AreaOutline';
import { BaseMap, textNode, useLayer } from '@/components/map/BaseMap';
import { Panel } from '@/components/Page';
import { ErrorNotice } from '@/components/states';
import { useApi } from '@/data/useApi';
import type { AreaProps } from '../areaData';
import { formatCount } from '../describe';

const TYPING_PAUSE_MS = 200;
const DOT = { radius: 6, weight: 2, color: 'var(--raised)', fillColor: 'var(--accent)', fillOpacity: 1 };

function PlaceDots({ places }: { places: Place[] }): ReactNode {
  useLayer(
    useMemo(
      () => L.layerGroup(places.map((place) => L.circleMarker(place, DOT).bindTooltip(textNode(place.address)))),
      [places],
    ),
  );
  return null;
}

export function PlaceSearch({ area }: AreaProps): ReactNode {
  const [typed, setTyped] = useState('');
  const [text] = useDebouncedValue(typed.trim(), TYPING_PAUSE_MS);
  const search = useApi(
    'searchPlaces',
    { text, ...area.centre },
    { enabled: text !== '', placeholderData: keepPreviousData },
  );
  const places = text === '' ? undefined : search.data?.places;
  const count = tc('areas.places.count', { count: area.placeCount, amount: formatCount(area.placeCount) });

  return (
    <Panel title={tc('areas.places.searchTitle')} aside={<Text c="dimmed">{count}</Text>} isFlush>
      <Stack gap="xs" px="md" pb="md">
        <TextInput
          label={tc('areas.places.searchLabel')}
          leftSection={<Search size={15} />}
          maxLength={200}
          autoComplete="off"
          value={typed}
          onChange={({ target }) => setTyped(target.value)}
        />
        <ErrorNotice error={search.error} />
        {places?.length === 0 && <Text c="dimmed">{tc('areas.places.notFound')}</Text>}
        {places?.[0] && (
          <List type="ordered" size="sm" spacing={4}>
            {places.map(({ placeId, address }) => (
              <List.Item key={placeId}>{address}</List.Item>
            ))}
          </List>
        )}
      </Stack>
      <BaseMap label={tc('areas.places.searchMap')} height={280} fit={outlinePoints(area.outline)}>
        <AreaOutline outline={area.outline} />
        {places && <PlaceDots places={places} />}
      </BaseMap>
    </Panel>
  );
}
