import { REASONS } from '../../locales/en';
import { caseRecord } from '../../records/case';
import { clip } from '../../utils/text';

export const suggestedTitle = ({ reasonCategory, orderRef = '' }) =>
  clip(
    [REASONS[reasonCategory], orderRef.trim()].filter(Boolean).join(' · '),
    caseRecord.limits.title,
  ).trim();

export const hasOwnTitle = (dispute) => dispute.title !== suggestedTitle(dispute);
