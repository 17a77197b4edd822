export { DrivingPlainMap as DrivingSurface } from './driving-plain-map';
export { PlainMap as MapSurface } from './plain-map';
