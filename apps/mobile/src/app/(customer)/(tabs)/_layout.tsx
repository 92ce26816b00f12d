export { CustomerTabs as default } from '@/features/shell/CustomerTabs';
