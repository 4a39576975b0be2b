export const upgradeCase = (dispute, { packets = [] }) => ({
  ...dispute,
  lastPacketVersion: Math.max(0, ...packets.map(({ version }) => version)),
});
