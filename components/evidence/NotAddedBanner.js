import { plural } from '../../utils/words';
import { Banner, Button } from '../ui';

export default function NotAddedBanner({ refused, onDismiss }) {
  return (
    <Banner
      testID="not-added"
      alert
      tone="bad"
      title={`${plural(refused.length, 'file')} not added`}
      text={refused.map(({ name, cause }) => `${name}: ${cause}`)}
    >
      <Button look="dangerLink" label="Dismiss" onPress={onDismiss} />
    </Banner>
  );
}
