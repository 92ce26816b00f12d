import { isRefusal } from '@errand/contract';
import { describeError } from '@errand/messages';
import { tc } from '@errand/messages/console';
import { Alert, Anchor, Button, Group, Loader, SimpleGrid, Stack, Text, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useQuery } from '@tanstack/react-query';
import { CircleCheck } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { Link } from 'react-router';
import { Panel } from '@/components/Page';
import { ErrorNotice } from '@/components/states';
import { api } from '@/data/client';
import { useCommand } from '@/data/useCommand';
import { type AreaProps, PREVIEW_QUERY } from '../areaData';
import { formatCount } from '../describe';
import { type ChosenFile, FileDrop } from '../FileDrop';
import { useUnsaved } from '../LeaveGuard';
import { PreviewReport } from './PreviewReport';

const OPTIONS = ['columns', 'address'] as const;
const NO_OPTIONS = { columns: '', address: '' };

interface ImportProps {
  file: ChosenFile;
  onClose(outcome?: string): void;
}

function Import({ file: { id, fileName, bytes }, onClose }: ImportProps): ReactNode {
  const form = useForm({ initialValues: NO_OPTIONS });
  const [applied, setApplied] = useState(NO_OPTIONS);
  const upload = {
    fileName,
    bytes,
    columns: applied.columns.trim() || undefined,
    address: applied.address.trim() || undefined,
  };
  const query = useQuery({
    ...PREVIEW_QUERY,
    queryKey: ['previewPlaces', id, applied],
    queryFn: () => api.previewPlaces(upload),
  });
  const { data: preview, error } = query;
  const importing = useCommand('importPlaces');
  useUnsaved(true);

  const isEdited = OPTIONS.some((name) => form.values[name] !== applied[name]);
  const blamed = isRefusal(error) && OPTIONS.find((name) => name === (error.details.option ?? error.details.field));

  function store(): void {
    importing.mutate(upload, {
      onSuccess: ({ imported, added }) =>
        onClose(
          tc('areas.places.done', { file: fileName, imported: formatCount(imported), added: formatCount(added) }),
        ),
    });
  }

  return (
    <form onSubmit={form.onSubmit((values) => (isEdited ? setApplied(values) : query.refetch()))}>
      <Stack gap="sm">
        <SimpleGrid cols={blamed ? 1 : 2} spacing="xs">
          {OPTIONS.map((name) => (
            <TextInput
              key={name}
              label={tc(`areas.places.${name}`)}
              description={tc(`areas.places.${name}Hint`)}
              placeholder={tc(`areas.places.${name}Example`)}
              autoComplete="off"
              spellCheck={false}
              {...form.getInputProps(name)}
              error={blamed === name && describeError(error)}
            />
          ))}
        </SimpleGrid>
        {query.isFetching && (
          <Group gap="xs" role="status">
            <Loader size={16} />
            <Text c="dimmed">{tc('areas.places.reading')}</Text>
          </Group>
        )}
        {preview && (
          <>
            <Text size="xs" c="dimmed" lineClamp={2}>
              {tc('areas.places.columnsFound', { names: preview.columns.join(', ') })}
            </Text>
            <PreviewReport preview={preview} />
          </>
        )}
        <ErrorNotice error={importing.error ?? (blamed ? null : error)} />
        <Group
          justify="flex-end"
          gap="xs"
          pos="sticky"
          bottom={0}
          py="xs"
          my={-10}
          bg="var(--raised)"
          style={{ zIndex: 4 }}
        >
          <Button variant="default" disabled={importing.isPending} onClick={() => onClose()}>
            {tc('areas.boundary.cancel')}
          </Button>
          {/* What is imported is always what was previewed. */}
          {preview && !isEdited ? (
            <Button key="import" loading={importing.isPending} onClick={store}>
              {tc('areas.places.import', { count: preview.imported, amount: formatCount(preview.imported) })}
            </Button>
          ) : (
            <Button key="update" type="submit" disabled={query.isFetching}>
              {tc('areas.places.update')}
            </Button>
          )}
        </Group>
      </Stack>
    </form>
  );
}

export function PlacesUpload({ area }: AreaProps): ReactNode {
  const [{ file, outcome }, setState] = useState<{ file?: ChosenFile; outcome?: string }>({});
  return (
    <Panel title={tc('areas.places.title')}>
      <Stack gap="sm">
        {!file && <Text c="dimmed">{tc('areas.places.intro')}</Text>}
        <FileDrop kind="places" file={file ?? null} onChoose={(chosen) => setState({ file: chosen })} />
        {file && <Import key={file.id} file={file} onClose={(text) => setState({ outcome: text })} />}
        {outcome && (
          <Alert role="status" p="sm" icon={<CircleCheck size={18} />}>
            {outcome}
            {!area.areRatesConfirmed && (
              <Anchor component={Link} to="?tab=rates" fw={600} display="block">
                {tc('areas.places.next')}
              </Anchor>
            )}
          </Alert>
        )}
      </Stack>
    </Panel>
  );
}
