import { type Clock, systemClock } from '@/utils/clock';

import { PhoneState } from '../../../modules/phone-state';

export const deviceClock: Clock = { ...systemClock, uptimeSec: () => PhoneState.uptimeSec() };
