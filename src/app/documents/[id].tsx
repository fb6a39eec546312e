export { DocumentScreen as default } from '@/components/documents/document-screen';
