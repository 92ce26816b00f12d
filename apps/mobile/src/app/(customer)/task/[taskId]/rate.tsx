export { RateScreen as default } from '@/features/rating/RateScreen';
