import type { LatLng } from '@errand/domain';
import { useEffect, useRef, useState } from 'react';

const glideMs = 1000;

/** A position that travels to its target instead of jumping there. The first one appears at once. */
export function useGlide(target: LatLng | null | undefined, reducedMotion: boolean): LatLng | null {
  const [position, setPosition] = useState<LatLng | null>(null);
  const latest = useRef(position);
  const { lat, lng } = target ?? {};

  useEffect(() => {
    const from = latest.current;
    if (lat === undefined || lng === undefined || !from) {
      latest.current = lat === undefined || lng === undefined ? null : { lat, lng };
      return setPosition(latest.current);
    }
    const startedMs = Date.now();
    let frame = requestAnimationFrame(function advance(): void {
      const left = reducedMotion ? 0 : Math.max(0, 1 - (Date.now() - startedMs) / glideMs);
      latest.current = { lat: lat + (from.lat - lat) * left, lng: lng + (from.lng - lng) * left };
      setPosition(latest.current);
      if (left > 0) frame = requestAnimationFrame(advance);
    });
    return () => cancelAnimationFrame(frame);
  }, [lat, lng, reducedMotion]);

  return position;
}
