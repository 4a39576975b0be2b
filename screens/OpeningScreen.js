import { ActivityIndicator } from 'react-native';

import { Button, EmptyState, Page, PageBody } from '../components/ui';
import { useActions, useRead } from '../context/WorkbenchContext';
import { colors } from '../theme/colors';
import { explain } from '../utils/problem';

export default function OpeningScreen() {
  const { phase, openError } = useRead((read) => read.session());
  const { open } = useActions();
  if (phase === 'opening')
    return <ActivityIndicator aria-label="Opening" size="large" color={colors.bar} style={{ flex: 1 }} />;
  const title =
    openError.code === 'other_tab' ? 'The app is open in another tab.' : 'Your cases could not be opened.';
  return (
    <Page title="Your data">
      <PageBody footer={<Button look="main" label="Try again" onPress={open} />}>
        <EmptyState icon="lock-outline" title={title} text={explain(openError)} />
      </PageBody>
    </Page>
  );
}
