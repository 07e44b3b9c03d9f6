export { ModalStack as default } from '@/components/overlay/modal-stack';
