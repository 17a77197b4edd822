export { NotFoundScreen as default } from '@/features/dashboard/not-found-screen';
