export { ActiveTaskScreen as default } from '@/features/partner-task/ActiveTaskScreen';
