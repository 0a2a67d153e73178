export { ThreadsScreen as default } from '@/modules/chat/ui/ThreadsScreen';
