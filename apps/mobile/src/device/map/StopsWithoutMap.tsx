import { t } from '@errand/messages';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PartnerPin, StopPin } from './pins';
import type { DeviceMapProps } from './types';

export function StopsWithoutMap({ stops, partner, insets, colors }: DeviceMapProps): ReactNode {
  const ground = { backgroundColor: colors.ground, paddingTop: insets.top, paddingBottom: insets.bottom };
  return (
    <View aria-label={t('ui.map.label')} style={[StyleSheet.absoluteFill, styles.stops, ground]}>
      {partner ? <PartnerPin label={partner.label} colors={colors} /> : null}
      {stops.map((stop, index) => (
        <StopPin key={index} stop={stop} index={index} side="below" colors={colors} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stops: { flexDirection: 'row', flexWrap: 'wrap', alignContent: 'center', justifyContent: 'center', gap: 8 },
});
