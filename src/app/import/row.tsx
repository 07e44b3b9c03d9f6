export { RowScreen as default } from '@/features/import/row-screen';
