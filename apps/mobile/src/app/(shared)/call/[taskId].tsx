export { CallScreen as default } from '@/features/call/CallScreen';
