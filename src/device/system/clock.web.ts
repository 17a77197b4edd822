export { systemClock as deviceClock } from '@/utils/clock';
