export { CameraCheckScreen as default } from '@/features/camera-check/camera-check-screen';
export { ScreenFailure as ErrorBoundary } from '@/features/dashboard/screen-failure';
