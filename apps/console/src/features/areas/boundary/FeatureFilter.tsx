import type { BoundaryPreview } from '@errand/contract';
import { tc } from '@errand/messages/console';
import { Select, SimpleGrid } from '@mantine/core';
import { type ReactNode, useState } from 'react';

interface FeatureFilterProps extends Pick<BoundaryPreview, 'properties'> {
  where: string | undefined;
  onChange(where: string | undefined): void;
}

const OPTIONS_SHOWN = 200;

/** Picks one town out of a file that holds a whole region. */
export function FeatureFilter({ properties, where, onChange }: FeatureFilterProps): ReactNode {
  const [key, setKey] = useState(where?.split('=')[0] ?? null);
  const values = properties.find((property) => property.key === key)?.values ?? [];
  return (
    <SimpleGrid cols={2} spacing="xs">
      <Select
        label={tc('areas.boundary.filterKey')}
        placeholder={tc('areas.boundary.filterAll')}
        data={properties.map((property) => property.key)}
        value={key}
        clearable
        onChange={(next) => {
          setKey(next);
          onChange(undefined);
        }}
      />
      <Select
        key={key}
        label={tc('areas.boundary.filterValue')}
        data={values.map((value) => ({ value: `${key}=${value}`, label: value }))}
        value={where ?? null}
        disabled={!key}
        searchable
        limit={OPTIONS_SHOWN}
        nothingFoundMessage={tc('areas.create.noOption')}
        onChange={(next) => onChange(next ?? undefined)}
      />
    </SimpleGrid>
  );
}
