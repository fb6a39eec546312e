export { DocumentEditor as default } from '@/components/documents/document-editor';
