import { upgradeDecision } from './decision';
import { upgradeStatement } from './statement';

export const upgradeCase = (dispute, { packets = [] }) => ({
  ...upgradeDecision(dispute),
  // In format 1 this stayed true after a rate was given, and was false for a default of 0.
  asksForRate: dispute.laborRateMinor === 0 && !dispute.setByMerchant?.includes('laborRateMinor'),
  statement: upgradeStatement(dispute.statement),
  lastPacketVersion: Math.max(0, ...packets.map(({ version }) => version)),
});
