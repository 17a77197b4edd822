export { AppRoot as default } from '@/boot/app-root';

// A clip opened by its address still has the tabs to go back to.
export const unstable_settings = { anchor: '(tabs)' };
