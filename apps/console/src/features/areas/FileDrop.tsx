import { areaLimits, importUpload } from '@errand/contract';
import { locale } from '@errand/messages';
import { tc } from '@errand/messages/console';
import { Box, Group, Text, ThemeIcon } from '@mantine/core';
import { FileCheck, FileUp } from 'lucide-react';
import { type ChangeEvent, type ReactNode, useState } from 'react';
import { ErrorNotice } from '@/components/states';
import { newId } from '@/data/client';
import classes from './FileDrop.module.css';

export interface ChosenFile {
  /** New with each choice, since a corrected file keeps its name. */
  id: string;
  fileName: string;
  bytes: Uint8Array;
}

interface FileDropProps {
  kind: 'boundary' | 'places';
  file: ChosenFile | null;
  onChoose(file: ChosenFile): void;
}

const kilobytes = new Intl.NumberFormat(locale, { style: 'unit', unit: 'kilobyte' });

async function read(file: File): Promise<ChosenFile> {
  if (file.size > importUpload.maxBytes) throw importUpload.tooLarge();
  return { id: newId(), fileName: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
}

export function FileDrop({ kind, file, onChoose }: FileDropProps): ReactNode {
  const [error, setError] = useState<unknown>(null);

  async function choose({ target }: ChangeEvent<HTMLInputElement>): Promise<void> {
    const [picked] = target.files ?? [];
    setError(null);
    if (picked) await read(picked).then(onChoose, setError);
    // Otherwise choosing the same file again would go unnoticed.
    target.value = '';
  }

  return (
    <>
      <Group className={classes.drop} gap="sm" wrap="nowrap" px="md" py={file ? 'xs' : 'lg'}>
        <ThemeIcon variant="light" size="lg" radius="xl" color={file ? 'accent' : 'neutral'}>
          {file ? <FileCheck size={18} /> : <FileUp size={18} />}
        </ThemeIcon>
        <Box miw={0}>
          <Text fw={600} truncate>
            {file?.fileName ?? tc('areas.file.choose')}
          </Text>
          <Text size="xs" c="dimmed">
            {file
              ? tc('areas.file.change', { size: kilobytes.format(Math.ceil(file.bytes.length / 1000)) })
              : tc(`areas.${kind}.fileHint`, { megabytes: areaLimits.fileMegabytes })}
          </Text>
        </Box>
        <input type="file" title="" aria-label={tc(`areas.${kind}.fileLabel`)} onChange={choose} />
      </Group>
      <ErrorNotice error={error} />
    </>
  );
}
