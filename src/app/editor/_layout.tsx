export { EditorLayout as default } from '@/features/editor/editor-layout';
