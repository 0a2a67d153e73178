export { ShareScreen as default } from '@/modules/sharing/ui/ShareScreen';
