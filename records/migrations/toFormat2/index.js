import { upgradeCase } from './case';
import { upgradeEvidence } from './evidence';

export const TO_FORMAT_2 = { case: upgradeCase, evidence: upgradeEvidence };
