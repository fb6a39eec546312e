export { PlanEditorScreen as default } from '@/components/plans/plan-editor-screen';
