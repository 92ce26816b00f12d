import { t } from '@errand/messages';
import type { ReactNode } from 'react';
import { useConfig } from '@/data/config';
import { locatePartner, useWhereabouts } from '@/data/whereabouts';
import { canOpenSettings, openSettings } from '@/device';
import { Notice } from '@/ui';

/** Tells a partner when their position is missing, or is the demo's stand-in. */
export function LocationNotice(): ReactNode {
  const problem = useWhereabouts((whereabouts) => whereabouts.problem);
  const isStandIn = useWhereabouts((whereabouts) => whereabouts.isStandIn);
  const isDemo = useConfig().demo !== null;
  if (isStandIn) return <Notice icon="map-pin" message={t('whereabouts.standIn')} />;
  if (!problem) return null;

  const isDenied = problem === 'denied';
  const action =
    isDenied && canOpenSettings
      ? { label: t('whereabouts.openSettings'), onPress: openSettings }
      : { label: t('common.retry'), onPress: () => locatePartner(isDemo) };
  const message = isDenied && !canOpenSettings ? t('whereabouts.deniedInBrowser') : t(`whereabouts.${problem}`);
  return <Notice tone="warning" title={t(`whereabouts.${problem}Title`)} message={message} action={action} />;
}
