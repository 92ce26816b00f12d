export { TimingScreen as default } from '@/features/booking/timing/TimingScreen';
