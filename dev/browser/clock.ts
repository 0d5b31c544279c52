import { systemClock, type DeviceClock } from '../../device/clock';

/** The system clock plus the offset that the end-to-end tests store. */
export const browserClock: DeviceClock = {
  ...systemClock,
  getTime: () => Date.now() + Number(localStorage.getItem('clockOffsetMs')),
};
