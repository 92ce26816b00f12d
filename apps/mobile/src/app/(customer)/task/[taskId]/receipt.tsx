export { ReceiptScreen as default } from '@/features/receipt/ReceiptScreen';
