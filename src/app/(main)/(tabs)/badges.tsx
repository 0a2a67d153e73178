export { BadgesScreen as default } from '@/modules/progress/ui/BadgesScreen';
