export { UnknownLinkScreen as default } from '@/features/shell/error-screens';
