export { PartnerHomeScreen as default } from '@/features/partner-home/PartnerHomeScreen';
