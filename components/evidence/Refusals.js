import { plural } from '../../utils/text';
import { Banner, Button } from '../ui';

export default function Refusals({ refused, onDismiss }) {
  return (
    <Banner
      testID="refusals"
      alert
      tone="bad"
      title={`${plural(refused.length, 'file')} not added`}
      text={refused.map(({ name, cause }) => `${name}: ${cause}`)}
    >
      <Button look="dangerLink" label="Dismiss" onPress={onDismiss} />
    </Banner>
  );
}
