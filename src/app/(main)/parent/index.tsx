export { DashboardScreen as default } from '@/modules/parent/ui/dashboard/DashboardScreen';
