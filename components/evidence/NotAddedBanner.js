import { groupBy } from '../../utils/lists';
import { plural } from '../../utils/words';
import { Banner, Button } from '../ui';

/** Files that share a cause share a line. One that has an `offer` of its text can go on to Paste text. */
export default function NotAddedBanner({ refused, onPaste, onDismiss }) {
  const lines = [...groupBy(refused, ({ cause }) => cause)].map(
    ([cause, files]) => `${files.map(({ name }) => name).join(', ')}: ${cause}`,
  );
  return (
    <Banner
      testID="not-added"
      alert
      tone="bad"
      title={`${plural(refused.length, 'file')} not added`}
      text={lines}
    >
      {refused.map(
        (entry, index) =>
          entry.offer && (
            <Button
              key={index}
              look="link"
              icon="content-paste"
              label={`Use the text of ${entry.name}`}
              onPress={() => onPaste(entry)}
            />
          ),
      )}
      <Button look="dangerLink" label="Dismiss" onPress={onDismiss} />
    </Banner>
  );
}
