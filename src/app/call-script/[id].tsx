export { CallScreen as default } from '@/tools/negotiator/call-screen';
