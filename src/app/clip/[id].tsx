export { ClipScreen as default } from '@/features/playback/clip-screen';
