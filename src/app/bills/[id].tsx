export { BillDetailScreen as default } from '@/components/bills/bill-detail-screen';
