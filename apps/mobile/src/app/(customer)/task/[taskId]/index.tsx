export { TrackingScreen as default } from '@/features/tracking/TrackingScreen';
