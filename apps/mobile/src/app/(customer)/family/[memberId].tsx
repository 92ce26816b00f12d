export { EditMemberScreen as default } from '@/features/family/MemberScreen';
