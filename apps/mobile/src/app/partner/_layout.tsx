export { PlainStack as default } from '@/features/shell/PlainStack';
export const unstable_settings = { anchor: '(tabs)' };
