export { RegionScreen as default } from '@/components/settings/region-screen';
