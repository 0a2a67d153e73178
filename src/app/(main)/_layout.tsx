export { MainLayout as default } from '@/shell/MainLayout';

// Keeps the tabs under a screen that a deep link opens.
export const unstable_settings = { anchor: '(tabs)' };
