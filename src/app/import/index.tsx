export { ReviewScreen as default } from '@/features/import/review-screen';
