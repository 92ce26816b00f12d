import type { ReactNode } from 'react';
import type { AreaProps } from '../areaData';
import { Columns } from '../Columns';
import { PlaceSearch } from './PlaceSearch';
import { PlacesUpload } from './PlacesUpload';

export function PlacesTab({ area }: AreaProps): ReactNode {
  return (
    <Columns>
      <PlacesUpload area={area} />
      <PlaceSearch area={area} />
    </Columns>
  );
}
