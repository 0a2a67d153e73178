export { ReportScreen as default } from '@/modules/parent/ui/report/ReportScreen';
