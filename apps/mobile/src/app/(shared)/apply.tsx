export { ApplicationScreen as default } from '@/features/application/ApplicationScreen';
