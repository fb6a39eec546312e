export { LineItemEditorScreen as default } from '@/components/bills/line-item-editor-screen';
