import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import PlanOption from '../components/app/PlanOption';
import { Banner, Button, Cells, Copy, Page, PageBody, Panel } from '../components/ui';
import { useActions, useIsPro } from '../context/WorkbenchContext';
import { NOTHING_TO_RESTORE } from '../locales/en';
import { colors } from '../theme/colors';
import { space } from '../theme/spacing';

export default function PaywallScreen({ navigation, route }) {
  const { getPlans, purchase, restorePurchases } = useActions();
  const isPro = useIsPro();
  const isFocused = useIsFocused();
  const [plans, setPlans] = useState(null);
  const [chosenId, setChosenId] = useState(null);
  // `waiting` is true while the store is being asked; `message` is what came of the last request.
  const [status, setStatus] = useState({ waiting: true });
  const productId = chosenId ?? plans?.[0].productId;

  const settle = (request) =>
    request.then(
      (message) => setStatus({ message }),
      (error) => setStatus({ message: error.code === 'cancelled' ? null : error.message }),
    );

  function ask(request) {
    setStatus({ waiting: true });
    settle(request);
  }

  useEffect(() => {
    settle(getPlans().then(setPlans));
  }, [getPlans]);

  // Also closes on a success that arrives after the timeout.
  useEffect(() => {
    if (isPro && isFocused) navigation.goBack();
  }, [isPro, isFocused, navigation]);

  const footer = (
    <Cells>
      <Button
        label="Restore"
        disabled={status.waiting}
        onPress={() => ask(restorePurchases().then((isRestored) => !isRestored && NOTHING_TO_RESTORE))}
      />
      <Button
        look="main"
        label="Purchase"
        disabled={status.waiting || !plans}
        onPress={() => ask(purchase(productId))}
      />
    </Cells>
  );

  return (
    <Page title="Upgrade to Pro" backLabel="Close" backIcon="close" onBack={navigation.goBack}>
      <PageBody footer={footer}>
        <Panel lead>
          {Boolean(route.params?.reason) && <Copy variant="label">{route.params.reason}</Copy>}
          <Copy variant="title">Unlimited active cases, and a PDF packet for every one.</Copy>
          <Copy variant="detail">The cases and PDFs that you already have stay yours on any plan.</Copy>
        </Panel>
        {Boolean(status.message) && (
          <Banner alert tone="caution" title={status.message}>
            {!plans && (
              <Button
                look="link"
                icon="refresh"
                label="Try again"
                onPress={() => ask(getPlans().then(setPlans))}
              />
            )}
          </Banner>
        )}
        {plans && (
          <View role="radiogroup" aria-label="Plans" style={{ gap: space.sm }}>
            {plans.map((plan) => (
              <PlanOption
                key={plan.productId}
                plan={plan}
                isChosen={plan.productId === productId}
                onPress={() => setChosenId(plan.productId)}
              />
            ))}
          </View>
        )}
        {status.waiting && (
          <ActivityIndicator aria-label="Contacting the store" size="large" color={colors.bar} />
        )}
        <Banner icon="science" text="In this version a purchase is a test and charges nothing." />
      </PageBody>
    </Page>
  );
}
