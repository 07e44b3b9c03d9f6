export { PresetFormScreen as default } from '@/features/presets/preset-form-screen';
