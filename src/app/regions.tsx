export { RegionsScreen as default } from '@/features/settings/regions-screen';
export { ScreenFailure as ErrorBoundary } from '@/features/dashboard/screen-failure';
