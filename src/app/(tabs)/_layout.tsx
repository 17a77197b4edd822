export { AppTabs as default } from '@/boot/app-tabs';
export { ScreenFailure as ErrorBoundary } from '@/features/dashboard/screen-failure';
