export { HistoryScreen as default } from '@/features/history/history-screen';
export { ScreenFailure as ErrorBoundary } from '@/features/dashboard/screen-failure';
