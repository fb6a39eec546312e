export { BillEditorScreen as default } from '@/components/bills/bill-editor-screen';
