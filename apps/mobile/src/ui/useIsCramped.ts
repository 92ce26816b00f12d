import { useWindowDimensions } from 'react-native';

/** In points of ordinary text. A 360-wide phone falls below it at about 140% text. */
const ROOMY_WIDTH = 260;

/** True with very large text or a zoomed page, where decoration must give its room to the words. */
export function useIsCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < ROOMY_WIDTH;
}
