export { HomeScreen as default } from '@/modules/home/ui/HomeScreen';
