import { isRefusal } from '@errand/contract';
import { tc } from '@errand/messages/console';
import { Box, Button, Group, Stack, Text } from '@mantine/core';
import { type ReactNode, useState } from 'react';
import { AreaOutline, outlinePoints } from '@/components/map/AreaOutline';
import { BaseMap } from '@/components/map/BaseMap';
import { Panel } from '@/components/Page';
import { announce, ErrorNotice } from '@/components/states';
import { useCommand } from '@/data/useCommand';
import { type AreaProps, asSeen } from '../areaData';
import { formatPosition, formatSize } from '../describe';
import { useUnsaved } from '../LeaveGuard';
import { BoundaryEditor } from './BoundaryEditor';
import { Bearings } from './layers';
import { useBoundaryDraft } from './useBoundaryDraft';

function Replacement({ area, onClose }: AreaProps & { onClose(): void }): ReactNode {
  const draft = useBoundaryDraft(area.timezone);
  const replace = useCommand('replaceAreaBoundary');
  const [isWanted, setWanted] = useState(false);
  // A refresh in the background is not a sight of someone else's change. Being refused over it is.
  const [seenAtStart] = useState(asSeen(area));
  const [wasTold, setTold] = useState(false);
  useUnsaved(draft.isStarted);

  function save(): void {
    setWanted(true);
    if (!draft.upload) return;
    replace.mutate(
      { ...(wasTold ? asSeen(area) : seenAtStart), ...draft.upload },
      {
        onError: (error) => isRefusal(error, 'area_changed') && setTold(true),
        onSuccess() {
          announce(tc('areas.boundary.saved'));
          onClose();
        },
      },
    );
  }

  return (
    <BoundaryEditor draft={draft} isWanted={isWanted} current={area}>
      <Stack gap="xs" px="md" py="sm">
        <ErrorNotice error={replace.error} />
        <Group gap="xs">
          <Text c="dimmed" flex={1}>
            {tc('areas.boundary.replaceNote')}
          </Text>
          <Button variant="default" onClick={onClose}>
            {tc('areas.boundary.cancel')}
          </Button>
          <Button loading={replace.isPending} disabled={draft.isChecking} onClick={save}>
            {tc('areas.boundary.save')}
          </Button>
        </Group>
      </Stack>
    </BoundaryEditor>
  );
}

export function BoundaryTab({ area }: AreaProps): ReactNode {
  const [isReplacing, setReplacing] = useState(false);
  if (isReplacing) return <Replacement area={area} onClose={() => setReplacing(false)} />;

  const summary = tc('areas.boundary.summary', {
    count: 1,
    size: formatSize(area.sizeKm2),
    centre: formatPosition(area.centre),
  });
  return (
    <Panel isFlush>
      <Group px="md" py="sm" justify="space-between">
        <Box>
          <Text fw={600}>{summary}</Text>
          <Text c="dimmed">{tc('areas.boundary.outlineNote')}</Text>
        </Box>
        <Button variant="default" onClick={() => setReplacing(true)}>
          {tc('areas.boundary.replace')}
        </Button>
      </Group>
      <BaseMap label={tc('areas.boundary.map')} height={480} fit={outlinePoints(area.outline)} fitKey={summary}>
        <Bearings />
        <AreaOutline outline={area.outline} />
      </BaseMap>
    </Panel>
  );
}
