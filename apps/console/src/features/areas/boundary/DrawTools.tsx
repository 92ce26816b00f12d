import { Point } from '@errand/contract';
import { type LatLng, parsePosition } from '@errand/domain';
import { tc } from '@errand/messages/console';
import { Button, TextInput } from '@mantine/core';
import { Undo2 } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { beside } from '../beside';
import type { BoundaryDraft } from './useBoundaryDraft';

interface DrawToolsProps {
  draft: BoundaryDraft;
  onGo(point: LatLng): void;
}

/** Typed positions serve a map with no tiles, and anyone who draws without a mouse. */
export function DrawTools({ draft, onGo }: DrawToolsProps): ReactNode {
  const [typed, setTyped] = useState('');
  const [isInvalid, setInvalid] = useState(false);

  function go(): LatLng | undefined {
    const point = Point.safeParse(parsePosition(typed)).data;
    setInvalid(!point);
    if (point) onGo(point);
    return point;
  }

  function addCorner(): void {
    const point = go();
    if (!point) return;
    draft.setCorners([...draft.corners, point]);
    setTyped('');
  }

  const button = { variant: 'default', px: 'sm' };
  const buttons = (
    <>
      <Button {...button} onClick={go}>
        {tc('areas.boundary.goTo')}
      </Button>
      <Button {...button} onClick={addCorner}>
        {tc('areas.boundary.addCorner')}
      </Button>
      <Button
        {...button}
        ml="md"
        leftSection={<Undo2 size={15} />}
        disabled={!draft.undo}
        onClick={() => draft.undo?.()}
      >
        {tc('areas.boundary.undo')}
      </Button>
      <Button {...button} disabled={draft.corners.length === 0} onClick={() => draft.setCorners([])}>
        {tc('areas.boundary.clear')}
      </Button>
    </>
  );
  return (
    <TextInput
      inputContainer={beside(buttons)}
      label={tc('areas.boundary.position')}
      placeholder={tc('areas.boundary.positionExample')}
      autoComplete="off"
      value={typed}
      error={isInvalid && tc('areas.boundary.positionInvalid')}
      onChange={({ target }) => setTyped(target.value)}
      onKeyDown={({ key }) => key === 'Enter' && go()}
    />
  );
}
