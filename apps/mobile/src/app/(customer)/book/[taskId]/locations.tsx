export { LocationsScreen as default } from '@/features/booking/locations/LocationsScreen';
