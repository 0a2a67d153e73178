export { HistoryScreen as default } from '@/modules/parent/ui/history/HistoryScreen';
