export { ProfileSetupScreen as default } from '@/features/account/ProfileSetupScreen';
