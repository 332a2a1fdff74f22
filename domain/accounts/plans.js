import { HOUR_MS } from '../common/dates.js';

export const PLAN_STATUSES = ['trial', 'active', 'expired'];
export const PLAN_CHECK_INTERVAL_MS = 6 * HOUR_MS;

export const isPlanLive = ({ subscriptionStatus, trialEndsAt }, now) =>
    subscriptionStatus === 'active' || (subscriptionStatus === 'trial' && trialEndsAt > now);
