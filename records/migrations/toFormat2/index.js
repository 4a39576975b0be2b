import { upgradeCase } from './case';

export const TO_FORMAT_2 = { case: upgradeCase };
