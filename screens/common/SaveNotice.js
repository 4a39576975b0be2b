import { View } from 'react-native';

import { Banner, Button } from '../../components/ui';
import { useActions, useRead } from '../../context/WorkbenchContext';
import { space } from '../../theme/spacing';
import { isOutOfSpace } from '../../utils/problem';

export default function SaveNotice() {
  const error = useRead((read) => read.saveError());
  const { retrySave } = useActions();
  if (!error) return null;
  const cause = isOutOfSpace(error) ? 'This device is out of storage space. ' : '';
  return (
    <View style={{ padding: space.lg, paddingBottom: 0 }}>
      <Banner
        alert
        tone="bad"
        title="Your latest changes are not saved"
        text={`${cause}They are kept while the app stays open.`}
      >
        <Button look="dangerLink" icon="refresh" label="Retry saving" onPress={retrySave} />
      </Banner>
    </View>
  );
}
