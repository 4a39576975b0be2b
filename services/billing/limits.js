import { entitlementRecord } from '../../records/entitlement';
import { isActive } from '../cases/status';

export const FREE_ACTIVE_CASES = 3;

export const NO_ENTITLEMENT = entitlementRecord.create({});

export const hasPro = ({ isPro, expiresAt }, now) =>
  isPro && (expiresAt === null || new Date(expiresAt) > now);

export const countActive = (cases) =>
  cases.filter((dispute) => dispute.isRealCase && isActive(dispute)).length;

export const hasRoomForCase = (cases, isPro) => isPro || countActive(cases) < FREE_ACTIVE_CASES;

/** 'open' costs nothing, 'spends_free' takes the one free packet, and 'needs_pro' opens the Paywall. */
export function packetAccess(dispute, settings, isPro) {
  if (isPro || !dispute.isRealCase || settings.freePacketCaseId === dispute.id) return 'open';
  return settings.packetWorkflowsUsed === 0 ? 'spends_free' : 'needs_pro';
}
