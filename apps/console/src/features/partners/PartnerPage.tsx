import type { PartnerFile } from '@errand/contract';
import { tc } from '@errand/messages/console';
import { Alert, Box, Center, Grid, Group, Stack, Text } from '@mantine/core';
import { IdCard, TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { useParams } from 'react-router';
import { AuditLog } from '@/components/AuditLog';
import { UpLink } from '@/components/links';
import { formatOwnMoment } from '@/components/ownClock';
import { Page, Panel } from '@/components/Page';
import { Photo } from '@/components/Photo';
import { SignOutUser } from '@/components/SignOutUser';
import { Loaded } from '@/components/states';
import { POLL_MS } from '@/data/client';
import { useApi } from '@/data/useApi';
import { ChangePayTo } from './ChangePayTo';
import { Decisions } from './Decisions';
import { StandingBadges } from './partnerParts';
import { Ratings, TaskHistory, WorkFigures } from './WorkRecord';

function Picture({
  photoId,
  name,
  height,
  flex,
}: {
  photoId: string | null;
  name: string;
  height: number;
  flex: number;
}): ReactNode {
  return (
    <Stack gap={4} flex={flex} miw={0}>
      {photoId ? (
        <Photo photoId={photoId} name={name} width="100%" height={height} fit="contain" />
      ) : (
        <Center h={height} bg="var(--surface)" bdrs="md" c="dimmed">
          {tc('partners.noPicture')}
        </Center>
      )}
      <Text size="xs" c="dimmed">
        {name}
      </Text>
    </Stack>
  );
}

function Identity({ partner }: { partner: PartnerFile }): ReactNode {
  // Large while there is a decision to make from them.
  const height = partner.standing === 'pending' ? 280 : 150;
  const privacy = (
    <Text size="xs" c="dimmed">
      {tc('partners.documentPrivacy')}
    </Text>
  );
  return (
    <Panel title={tc('partners.identity')} aside={privacy}>
      <Group wrap="nowrap" align="flex-start">
        <Picture photoId={partner.photoId} name={tc('partners.photo')} height={height} flex={2} />
        <Picture photoId={partner.documentPhotoId} name={tc('partners.document')} height={height} flex={3} />
      </Group>
    </Panel>
  );
}

function Details({ partner, hasWorked }: { partner: PartnerFile; hasWorked: boolean }): ReactNode {
  const { phone, email, payTo, since, application } = partner;
  const details = { phone, email, payTo, [application === null ? 'joined' : 'applied']: formatOwnMoment(since) };
  return (
    <Panel title={tc('partners.details')} aside={hasWorked && <ChangePayTo partner={partner} />}>
      <Stack component="dl" gap={8} m={0}>
        {(Object.entries(details) as ['phone' | 'email' | 'payTo' | 'joined' | 'applied', string | null][]).map(
          ([name, value]) => (
            <Box key={name}>
              <Text component="dt" size="xs" c="dimmed">
                {tc(`partners.${name}`)}
              </Text>
              <Text component="dd" c={value ? undefined : 'dimmed'}>
                {value || tc('partners.notGiven')}
              </Text>
            </Box>
          ),
        )}
      </Stack>
    </Panel>
  );
}

function File({ partner }: { partner: PartnerFile }): ReactNode {
  const { id, name, standing, tasks } = partner;
  const hasWorked = standing === 'approved' || standing === 'suspended';
  return (
    <Page
      title={name}
      badges={<StandingBadges partner={partner} />}
      description={<UpLink to="/partners">{tc('partners.all')}</UpLink>}
      actions={
        <>
          {standing !== 'suspended' && standing !== 'pending' && <SignOutUser user={partner} />}
          <Decisions partner={partner} />
        </>
      }
    >
      {standing === 'pending' && (
        <Alert role="note" color="info" icon={<IdCard size={18} />} p="sm">
          {tc('partners.check')}
        </Alert>
      )}
      {standing === 'suspended' && tasks.held > 0 && (
        <Alert color="warning" icon={<TriangleAlert size={18} />} p="sm">
          {tc('partners.stranded', { name, count: tasks.held })}
        </Alert>
      )}
      {hasWorked && <WorkFigures partner={partner} />}
      <Grid>
        <Grid.Col span={{ md: 8 }} display="grid">
          <Identity partner={partner} />
        </Grid.Col>
        <Grid.Col span={{ md: 4 }} display="grid">
          <Details partner={partner} hasWorked={hasWorked} />
        </Grid.Col>
      </Grid>
      {hasWorked && <TaskHistory partnerId={id} />}
      <Ratings ratings={partner.ratings} />
      <Panel title={tc('partners.history')} isFlush>
        <AuditLog partnerId={id} />
      </Panel>
    </Page>
  );
}

export function PartnerPage(): ReactNode {
  const file = useApi(
    'getPartnerFile',
    { partnerId: useParams().id ?? '' },
    {
      // Keeps the count of held tasks true. An application stays still while it is read.
      refetchInterval: ({ state }) => state.data?.standing !== 'pending' && POLL_MS,
    },
  );
  return <Loaded query={file}>{(partner) => <File key={partner.id} partner={partner} />}</Loaded>;
}
