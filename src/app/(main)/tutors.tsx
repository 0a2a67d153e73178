export { TutorsScreen as default } from '@/modules/tutors/ui/TutorsScreen';
