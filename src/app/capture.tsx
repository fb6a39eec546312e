export { CaptureScreen as default } from '@/components/documents/capture-screen';
