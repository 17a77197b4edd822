export { ClipScreen as default } from '@/features/playback/clip-screen';
export { ScreenFailure as ErrorBoundary } from '@/features/dashboard/screen-failure';
