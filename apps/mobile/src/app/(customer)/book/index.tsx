export { BookingEntry as default } from '@/features/booking/BookingEntry';
