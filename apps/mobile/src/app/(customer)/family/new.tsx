export { NewMemberScreen as default } from '@/features/family/MemberScreen';
