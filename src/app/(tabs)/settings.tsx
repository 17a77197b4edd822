export { SettingsScreen as default } from '@/features/settings/settings-screen';
export { ScreenFailure as ErrorBoundary } from '@/features/dashboard/screen-failure';
