export { RecordScreen as default } from '@/features/dashboard/record-screen';
export { ScreenFailure as ErrorBoundary } from '@/features/dashboard/screen-failure';
