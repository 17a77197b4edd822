export { NoticesScreen as default } from '@/features/settings/notices-screen';
export { ScreenFailure as ErrorBoundary } from '@/features/dashboard/screen-failure';
