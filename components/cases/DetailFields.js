import { readSaleFact, SALE_FACTS } from '../../services/cases/saleFacts';
import { formatTyped } from '../../utils/money';
import { LiveField } from '../ui';
import SaleFactField from './SaleFactField';

/** Optional facts of the sale, asked where they are needed and saved as they are typed. */
export default function DetailFields({ names = [], dispute, signs, onEdit }) {
  const { currency } = dispute;
  const typedMoney = (minor) => (minor ? formatTyped(minor, currency, signs) : '');
  return names.map((name) => (
    <LiveField
      key={name}
      as={SaleFactField}
      fact={name}
      {...{ currency, signs }}
      value={dispute[name]}
      format={SALE_FACTS[name].type === 'money' ? typedMoney : String}
      read={(typed) => readSaleFact(name, typed, dispute, signs)}
      onCommit={(value) => onEdit({ [name]: value })}
    />
  ));
}
