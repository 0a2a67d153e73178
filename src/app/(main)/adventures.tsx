export { AdventuresScreen as default } from '@/modules/adventures/ui/AdventuresScreen';
