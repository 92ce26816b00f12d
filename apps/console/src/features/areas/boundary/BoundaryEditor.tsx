import { isRefusal, type ManagedArea } from '@errand/contract';
import type { LatLng } from '@errand/domain';
import { t } from '@errand/messages';
import { tc } from '@errand/messages/console';
import { Alert, Button, Group, Loader, SegmentedControl, Stack, Text } from '@mantine/core';
import { CircleAlert, CircleCheck, TriangleAlert } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { AreaOutline, outlinePoints } from '@/components/map/AreaOutline';
import { BaseMap } from '@/components/map/BaseMap';
import { Panel } from '@/components/Page';
import { ErrorNotice } from '@/components/states';
import { formatPosition, formatSize } from '../describe';
import { FileDrop } from '../FileDrop';
import { DrawTools } from './DrawTools';
import { FeatureFilter } from './FeatureFilter';
import { Bearings, Drawing, ProposedOutline } from './layers';
import type { BoundaryDraft, Method } from './useBoundaryDraft';

interface BoundaryEditorProps {
  draft: BoundaryDraft;
  /** Someone has tried to save, so a missing boundary is an error. */
  isWanted: boolean;
  /** The area whose boundary is being replaced. */
  current?: ManagedArea;
  /** Under the map. */
  children?: ReactNode;
}

const METHODS: Method[] = ['draw', 'upload'];

function Verdict({ draft: { isChecking, preview, error, retry, method }, isWanted }: BoundaryEditorProps): ReactNode {
  const line = (icon: ReactNode, text: string, color?: string): ReactNode => (
    <Group gap="xs" wrap="nowrap" role="status" c={color}>
      {icon}
      <Text>{text}</Text>
    </Group>
  );
  if (isChecking) return line(<Loader size={16} />, tc('areas.boundary.checking'), 'dimmed');
  if (isRefusal(error, 'command_refused')) return <ErrorNotice error={error} />;
  if (error) {
    return (
      <Group gap="xs">
        <ErrorNotice error={error} />
        <Button variant="default" onClick={retry}>
          {t('common.retry')}
        </Button>
      </Group>
    );
  }
  if (!preview && isWanted) return line(<CircleAlert size={16} />, tc('areas.boundary.required'), 'danger');
  if (!preview) return line(null, tc(`areas.boundary.${method}Hint`), 'dimmed');

  const { polygons: count, sizeKm2, centre, warnings } = preview;
  const summary = tc('areas.boundary.summary', { count, size: formatSize(sizeKm2), centre: formatPosition(centre) });
  return (
    <>
      {line(<CircleCheck size={16} color="var(--accent)" />, summary)}
      {warnings.map((warning) => (
        <Alert key={warning} color="warning" p="sm" icon={<TriangleAlert size={18} />}>
          {warning}
        </Alert>
      ))}
    </>
  );
}

export function BoundaryEditor(props: BoundaryEditorProps): ReactNode {
  const { draft, current, children } = props;
  const { method, preview, file } = draft;
  const [destination, setDestination] = useState<LatLng | null>(null);
  const proposed = method === 'upload' ? preview : undefined;
  const shown = proposed ?? current;

  const methods = (
    <SegmentedControl
      size="xs"
      aria-label={tc('areas.boundary.method')}
      data={METHODS.map((value) => ({ value, label: tc(`areas.boundary.${value}`) }))}
      value={method}
      onChange={draft.setMethod}
    />
  );
  return (
    <Panel title={tc('areas.boundary.title')} aside={methods} isFlush>
      <Stack gap="xs" px="md" pb="sm">
        {method === 'draw' ? (
          <DrawTools draft={draft} onGo={setDestination} />
        ) : (
          <FileDrop kind="boundary" file={file} onChoose={draft.setFile} />
        )}
        {proposed?.properties[0] && (
          <FeatureFilter
            key={file?.id}
            properties={proposed.properties}
            where={draft.where}
            onChange={draft.setWhere}
          />
        )}
        <Verdict {...props} />
      </Stack>
      <BaseMap
        label={tc('areas.boundary.map')}
        height={400}
        fit={shown ? outlinePoints(shown.outline) : []}
        fitKey={shown && `${formatPosition(shown.centre)} ${shown.sizeKm2}`}
      >
        <Bearings />
        {current && <AreaOutline outline={current.outline} />}
        {proposed && <ProposedOutline outline={proposed.outline} />}
        {method === 'draw' && <Drawing corners={draft.corners} onChange={draft.setCorners} destination={destination} />}
      </BaseMap>
      {children}
    </Panel>
  );
}
