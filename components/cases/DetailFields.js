import { CASE_DETAILS } from '../../locales/en';
import { TEXT_LIMITS } from '../../services/cases/caseForm';
import { LiveText } from '../ui';

/** Optional case details, asked where they are needed and saved as they are typed. */
export default function DetailFields({ names = [], dispute, onEdit }) {
  return names.map((name) => (
    <LiveText
      key={name}
      label={CASE_DETAILS[name]}
      limit={TEXT_LIMITS[name]}
      autoCorrect={false}
      value={dispute[name]}
      onCommit={(value) => onEdit({ [name]: value })}
    />
  ));
}
