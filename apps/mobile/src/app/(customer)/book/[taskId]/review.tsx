export { ReviewScreen as default } from '@/features/booking/review/ReviewScreen';
