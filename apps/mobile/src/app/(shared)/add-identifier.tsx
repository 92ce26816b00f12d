export { AddIdentifierScreen as default } from '@/features/account/AddIdentifierScreen';
