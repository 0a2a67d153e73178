export { WordsScreen as default } from '@/modules/words/ui/WordsScreen';
