import { useCallback, useEffect, useMemo, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import CaseRow from '../../components/cases/CaseRow';
import { Copy, Grow, Icon, Panel, SectionTitle, Touch } from '../../components/ui';
import { useActions, useRead, useSigns } from '../../context/WorkbenchContext';
import { useNow } from '../../hooks/useNow';
import { STATUSES } from '../../locales/en';
import { latestFirst } from '../../services/cases/overview';
import { space } from '../../theme/spacing';
import { plural } from '../../utils/words';

function FinishedToggle({ count, isOpen, onPress }) {
  return (
    <Panel rows>
      <Touch
        label={['Closed and accepted', plural(count, 'case')]}
        aria-expanded={isOpen}
        onPress={onPress}
        style={styles.toggle}
      >
        <Grow>
          <Copy variant="item">Closed and accepted</Copy>
        </Grow>
        <Copy variant="detail" color="inkSoft">
          {plural(count, 'case')}
        </Copy>
        <Icon name={isOpen ? 'expand-less' : 'expand-more'} size={24} color="inkSoft" />
      </Touch>
    </Panel>
  );
}

/** Loads its own outcome, so that a long history is read only as far as it is scrolled. */
function ClosedRow(props) {
  const { id } = props.dispute;
  const { loadOutcomes } = useActions();
  useEffect(() => void loadOutcomes(id), [loadOutcomes, id]);
  const outcome = useRead((read) => read.outcomes().find(({ caseId }) => caseId === id));
  return <CaseRow outcome={outcome} {...props} />;
}

/** One virtual list, so that only the rows in sight cost anything. Finished cases fold away behind active ones. */
export default function CaseList({ overview: { groups, finished }, header, onPress }) {
  const now = useNow();
  const signs = useSigns();
  const [choice, setChoice] = useState(null);
  const showsFinished = choice ?? groups.length === 0;

  const rows = useMemo(
    () => [
      ...groups.flatMap(({ status, cases }) => [
        { id: status, heading: STATUSES[status], count: cases.length },
        ...cases,
      ]),
      ...(finished.length ? [{ id: 'finished', count: finished.length }] : []),
      ...(showsFinished ? latestFirst(finished) : []),
    ],
    [groups, finished, showsFinished],
  );

  const renderItem = useCallback(
    ({ item }) => {
      if (item.heading) return <SectionTitle title={item.heading} aside={plural(item.count, 'case')} />;
      if (item.id === 'finished')
        return (
          <FinishedToggle
            count={item.count}
            isOpen={showsFinished}
            onPress={() => setChoice(!showsFinished)}
          />
        );
      const Row = item.status === 'closed' ? ClosedRow : CaseRow;
      return <Row dispute={item} now={now} signs={signs} onPress={onPress} />;
    },
    [showsFinished, now, signs, onPress],
  );

  return (
    <FlatList
      data={rows}
      renderItem={renderItem}
      ListHeaderComponent={header}
      windowSize={3}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm, padding: space.lg, paddingBottom: space.xs },
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
});
