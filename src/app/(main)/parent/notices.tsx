export { NoticesScreen as default } from '@/modules/parent/ui/guide/NoticesScreen';
