import { useState } from 'react';

import { Banner, Button, Field, Page, PageBody, Panel } from '../components/ui';
import { useActions } from '../context/WorkbenchContext';

export default function DeleteAllScreen({ navigation }) {
  const { deleteAllData } = useActions();
  const [typed, setTyped] = useState('');
  return (
    <Page title="Delete all data" onBack={navigation.goBack}>
      <PageBody
        footer={
          <Button
            look="danger"
            label="Delete everything"
            disabled={typed.trim() !== 'DELETE'}
            onPress={deleteAllData}
          />
        }
      >
        <Banner
          tone="bad"
          title="This cannot be undone"
          text="Every case, file and PDF is removed from this device, with your settings and your plan. There is no backup, so export first if you may need them."
        />
        <Panel>
          <Field
            label="Type DELETE to confirm"
            hint="In capital letters."
            autoCapitalize="characters"
            autoCorrect={false}
            value={typed}
            onChange={setTyped}
          />
        </Panel>
      </PageBody>
    </Page>
  );
}
