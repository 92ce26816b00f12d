export { CustomerStack as default } from '@/features/shell/CustomerStack';
export const unstable_settings = { anchor: '(tabs)' };
