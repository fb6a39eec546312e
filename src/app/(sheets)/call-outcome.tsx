export { OutcomeScreen as default } from '@/tools/negotiator/outcome-screen';
