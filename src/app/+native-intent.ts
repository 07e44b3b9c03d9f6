export { redirectSystemPath } from '@/hooks/navigation';
