export { ReviewLayout as default } from '@/features/import/review-layout';
