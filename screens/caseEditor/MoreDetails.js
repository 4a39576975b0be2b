import SaleFactField from '../../components/cases/SaleFactField';
import { Fold, Panel } from '../../components/ui';
import { SALE_FACTS } from '../../services/cases/saleFacts';
import Pair from './Pair';

const isWide = (name) => Boolean(SALE_FACTS[name].isLong);

export default function MoreDetails({ facts, field, errors, currency, signs, startsOpen }) {
  const fieldOf = (name) => (
    <SaleFactField key={name} fact={name} {...{ currency, signs }} {...field(name)} />
  );
  return (
    <Panel rows>
      <Fold
        title="More details for the packet"
        summary="Dispute ID, customer, payment date, any refund"
        startsOpen={startsOpen}
        forceOpen={facts.some((name) => errors[name])}
      >
        <Pair>{facts.filter((name) => !isWide(name)).map(fieldOf)}</Pair>
        {facts.filter(isWide).map(fieldOf)}
      </Fold>
    </Panel>
  );
}
