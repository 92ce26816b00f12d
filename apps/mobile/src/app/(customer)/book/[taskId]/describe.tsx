export { DescribeScreen as default } from '@/features/booking/describe/DescribeScreen';
