export { RecapScreen as default } from '@/modules/progress/ui/recap/RecapScreen';
