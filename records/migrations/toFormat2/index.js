import { upgradeCase } from './case';
import { upgradeChecklist } from './decision';
import { upgradeEvidence } from './evidence';

export const TO_FORMAT_2 = { case: upgradeCase, checklist: upgradeChecklist, evidence: upgradeEvidence };
