export { DeletedScreen as default } from '@/features/timeline/deleted-screen';
