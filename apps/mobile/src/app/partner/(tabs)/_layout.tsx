export { PartnerTabs as default } from '@/features/shell/PartnerTabs';
