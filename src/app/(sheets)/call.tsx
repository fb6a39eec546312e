export { CallEditor as default } from '@/components/calls/call-editor';
