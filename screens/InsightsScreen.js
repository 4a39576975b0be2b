import { useEffect, useMemo, useState } from 'react';

import CauseChart from '../components/insights/CauseChart';
import TrendChart from '../components/insights/TrendChart';
import { Cells, Copy, EmptyState, Page, PageBody, Panel, SectionTitle, Stat } from '../components/ui';
import { useActions, useSigns } from '../context/WorkbenchContext';
import { useWhileFocused } from '../hooks/useWhileFocused';
import { insightsOf } from '../services/insights/totals';
import { formatMoney } from '../utils/money';
import { formatDecimal } from '../utils/numbers';

const allCases = (read) => read.cases();
const allOutcomes = (read) => read.outcomes();

function CurrencyTotals({ totals: { currency, recovered, lost, net, fees, causes, trend }, signs }) {
  const money = (minor) => formatMoney(minor, currency, signs);
  return (
    <>
      <SectionTitle title={`Results in ${currency}`} />
      <Panel>
        <Cells basis={130}>
          <Stat label="Recovered" value={money(recovered)} color="goodInk" testID="recovered" />
          <Stat label="Lost" value={money(lost)} color="badInk" testID="lost" />
          <Stat label="Net result" value={money(net)} testID="net-result" />
          <Stat label="Dispute fees" value={money(fees)} testID="fees" />
        </Cells>
        <Copy variant="caption" color="inkSoft">
          Net result is what you recovered and fees returned, less your time and response fees lost. Dispute
          fees are apart.
        </Copy>
      </Panel>
      <Panel>
        <Copy variant="action">Losses by root cause</Copy>
        <CauseChart causes={causes} money={money} />
      </Panel>
      <Panel>
        <Copy variant="action">Monthly trend</Copy>
        <TrendChart trend={trend} money={money} />
      </Panel>
    </>
  );
}

export default function InsightsScreen() {
  const { loadOutcomes } = useActions();
  const signs = useSigns();
  const cases = useWhileFocused(allCases);
  const outcomes = useWhileFocused(allOutcomes);
  const [isLoaded, setLoaded] = useState(false);
  useEffect(() => {
    loadOutcomes().then(() => setLoaded(true));
  }, [loadOutcomes]);
  const insights = useMemo(() => isLoaded && insightsOf(cases, outcomes), [isLoaded, cases, outcomes]);

  return (
    <Page title="Insights">
      <PageBody>
        {insights === null && <EmptyState icon="insights" title="Close a case to see results." />}
        {insights && (
          <>
            <Panel lead>
              <Stat
                label="Win rate"
                variant="figure"
                value={insights.winRate === null ? '–' : `${insights.winRate}%`}
                testID="win-rate"
              />
              <Cells>
                <Stat label="Won of contested" value={`${insights.won} of ${insights.contested}`} />
                <Stat label="Total hours" value={formatDecimal(insights.hours, signs)} testID="hours" />
              </Cells>
            </Panel>
            {insights.currencies.map((totals) => (
              <CurrencyTotals key={totals.currency} totals={totals} signs={signs} />
            ))}
          </>
        )}
      </PageBody>
    </Page>
  );
}
