export { RenderErrorScreen as ErrorBoundary } from '@/features/shell/error-screens';
export { RootLayout as default } from '@/features/shell/root-layout';

/** Puts the tabs under a modal that a link opens at launch. */
export const unstable_settings = { anchor: '(tabs)' };
