export { PlanDetailScreen as default } from '@/components/plans/plan-detail-screen';
