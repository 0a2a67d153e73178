export { ThemeScreen as default } from '@/modules/parent/ui/theme/ThemeScreen';
