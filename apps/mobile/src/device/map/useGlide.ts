import type { LatLng } from '@errand/domain';
import { useEffect, useRef, useState } from 'react';

const glideMs = 1000;

/** A position that travels to its target instead of jumping there. */
export function useGlide({ lat, lng }: LatLng, reducedMotion: boolean): LatLng {
  const [position, setPosition] = useState<LatLng>({ lat, lng });
  const latest = useRef(position);

  useEffect(() => {
    const from = latest.current;
    if (from.lat === lat && from.lng === lng) return;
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
