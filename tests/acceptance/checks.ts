import { bookingChecks } from './booking-checks';
import { taskChecks } from './task-checks';

/** The twelve acceptance checks. Chromium runs them here, and Jest runs them under the iOS and Android presets. */
export const checks = [...bookingChecks, ...taskChecks];
