import type { BoundaryPreview } from '@errand/contract';
import type { LatLng } from '@errand/domain';
import { useDebouncedValue } from '@mantine/hooks';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { api, newId } from '@/data/client';
import { PREVIEW_QUERY } from '../areaData';
import type { ChosenFile } from '../FileDrop';

export type Method = 'draw' | 'upload';

export interface BoundaryDraft {
  method: Method;
  setMethod(method: Method): void;
  corners: LatLng[];
  setCorners(corners: LatLng[]): void;
  undo: (() => void) | null;
  file: ChosenFile | null;
  setFile(file: ChosenFile): void;
  /** KEY=VALUE. */
  where: string | undefined;
  setWhere(where: string | undefined): void;
  isStarted: boolean;
  isChecking: boolean;
  /** The last one stays while the next is fetched. */
  preview: BoundaryPreview | undefined;
  error: unknown;
  retry(): void;
  /** What to send. Null until the server has accepted it in a preview. */
  upload: { fileName: string; bytes: Uint8Array; where: string | undefined } | null;
}

const MIN_CORNERS = 3;
const PAUSE_IN_DRAWING_MS = 500;
const NO_CORNERS: LatLng[] = [];

/** A drawing goes to the importer as any file would. */
function drawnFile(corners: LatLng[]): ChosenFile | null {
  if (corners.length < MIN_CORNERS) return null;
  const ring = [...corners, ...corners.slice(0, 1)].map(({ lat, lng }) => [lng, lat]);
  const bytes = new TextEncoder().encode(JSON.stringify({ type: 'Polygon', coordinates: [ring] }));
  return { id: newId(), fileName: 'drawing', bytes };
}

/** A boundary that is being drawn or chosen, with the server's preview of it. */
export function useBoundaryDraft(timezone: string): BoundaryDraft {
  const [method, setMethod] = useState<Method>('draw');
  const [history, setHistory] = useState<LatLng[][]>([]);
  const [{ file, where }, setChoice] = useState<{ file: ChosenFile | null; where?: string }>({ file: null });
  const corners = history.at(-1) ?? NO_CORNERS;
  const [restingCorners] = useDebouncedValue(corners, PAUSE_IN_DRAWING_MS);
  const drawing = useMemo(() => drawnFile(restingCorners), [restingCorners]);

  const source = method === 'draw' ? drawing : file;
  const upload = source && {
    fileName: source.fileName,
    bytes: source.bytes,
    where: method === 'draw' ? undefined : where,
  };
  const query = useQuery<BoundaryPreview>({
    ...PREVIEW_QUERY,
    queryKey: ['previewBoundary', source?.id, upload?.where, timezone],
    queryFn: upload ? () => api.previewBoundary({ ...upload, timezone: timezone || undefined }) : skipToken,
    placeholderData: (last, lastQuery) => (lastQuery?.queryKey[1] === source?.id ? last : undefined),
  });
  const isChecking =
    query.isFetching || (method === 'draw' && corners !== restingCorners && corners.length >= MIN_CORNERS);

  return {
    ...{ method, setMethod, corners, file, where, isChecking },
    setCorners: (next) => setHistory([...history, next]),
    undo: history.length > 0 ? () => setHistory(history.slice(0, -1)) : null,
    setFile: (next) => setChoice({ file: next }),
    setWhere: (next) => setChoice({ file, where: next }),
    isStarted: corners.length > 0 || file !== null,
    preview: query.data,
    error: query.error,
    retry: () => void query.refetch(),
    upload: query.isSuccess && !isChecking && (method === 'upload' || corners === restingCorners) ? upload : null,
  };
}
