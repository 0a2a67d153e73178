export { ChatScreen as default } from '@/modules/chat/ui/ChatScreen';
