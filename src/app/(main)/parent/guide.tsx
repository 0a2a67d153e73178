export { GuideScreen as default } from '@/modules/parent/ui/guide/GuideScreen';
