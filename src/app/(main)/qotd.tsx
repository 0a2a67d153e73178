export { QotdScreen as default } from '@/modules/progress/ui/qotd/QotdScreen';
