export { CompleteScreen as default } from '@/features/partner-task/CompleteScreen';
