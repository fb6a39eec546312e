export { BillsScreen as default } from '@/components/bills/bills-screen';
