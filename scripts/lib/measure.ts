export { median } from '@/utils/median';

export type Measurement = {
  name: string;
  value: number;
  target: number;
  met: boolean;
  detail?: string;
};

export function atMost(name: string, value: number, target: number, detail?: string): Measurement {
  return { name, value, target, met: value <= target, detail };
}

export function atLeast(name: string, value: number, target: number, detail?: string): Measurement {
  return { name, value, target, met: value >= target, detail };
}
