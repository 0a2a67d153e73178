export { QuizScreen as default } from '@/modules/words/ui/quiz/QuizScreen';
