import { useEffect, useState } from 'react';
import { SectionList, StyleSheet } from 'react-native';

import EvidenceRow from '../components/evidence/EvidenceRow';
import { Copy, EmptyState, Field, Page, Panel, SectionTitle } from '../components/ui';
import { useActions } from '../context/WorkbenchContext';
import { useAttempt } from '../hooks/useAttempt';
import { extentOf } from '../services/evidence/extent';
import { matching } from '../services/evidence/reuse';
import { space } from '../theme/spacing';
import ExhibitThumbnail from './common/ExhibitThumbnail';
import withDossier from './common/withDossier';

const SEARCH_FROM_FILES = 8;

const noteOf = (file, source) =>
  [source, file.marks.length && 'Marked up', extentOf(file)].filter(Boolean).join(' · ');

/** Answers a checklist item with a file that this case, or another, already holds. */
function ReuseFileScreen({ navigation, params: { caseId, itemId }, dossier: { evidence, items } }) {
  const { filesOfOtherCases, linkEvidence, takeFromCase } = useActions();
  const [attempt, isBusy] = useAttempt();
  const [others, setOthers] = useState(null);
  const [search, setSearch] = useState('');
  useEffect(() => {
    filesOfOtherCases(caseId, itemId).then(setOthers, () => setOthers([]));
  }, [filesOfOtherCases, caseId, itemId]);

  const item = items.find(({ id }) => id === itemId);
  const own = evidence
    .filter(({ id }) => !item.evidenceIds.includes(id))
    .map((file) => ({ file, source: '' }));
  const sections = [
    { title: 'In this case', data: matching(own, search) },
    {
      title: 'From another case',
      data: matching(others ?? [], search),
      note: 'This case gets its own copy, with your marks.',
    },
  ].filter(({ data }) => data.length);

  async function take(file) {
    if (file.caseId === caseId) linkEvidence(caseId, itemId, file.id, true);
    else await takeFromCase(caseId, file.caseId, file.id, itemId);
    navigation.goBack();
  }

  return (
    <Page title="Link a file" subtitle={item.label} onBack={navigation.goBack}>
      <SectionList
        tabIndex={0}
        sections={sections}
        keyExtractor={({ file }) => file.id}
        stickySectionHeadersEnabled={false}
        keyboardShouldPersistTaps="handled"
        windowSize={3}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          own.length + (others?.length ?? 0) >= SEARCH_FROM_FILES ? (
            <Field label="Search files" autoCorrect={false} value={search} onChange={setSearch} />
          ) : null
        }
        ListEmptyComponent={
          others && (
            <EmptyState
              icon="attach-file"
              title={search ? 'No file matches.' : 'No other files yet.'}
              text={
                search
                  ? 'Try a file name or a case’s title.'
                  : 'Files that you add to any case can be used here.'
              }
            />
          )
        }
        renderSectionHeader={({ section: { title, note } }) => (
          <>
            <SectionTitle title={title} />
            {note && (
              <Copy variant="caption" color="inkSoft" style={styles.note}>
                {note}
              </Copy>
            )}
          </>
        )}
        renderItem={({ item: { file, source } }) => (
          <Panel rows style={styles.row}>
            <EvidenceRow
              thumbnail={<ExhibitThumbnail file={file} />}
              place={file.caption && file.fileName}
              caption={file.caption || file.fileName}
              note={noteOf(file, source)}
              icon="add"
              disabled={isBusy}
              onPress={() => attempt(() => take(file))}
            />
          </Panel>
        )}
      />
    </Page>
  );
}

export default withDossier(ReuseFileScreen);

const styles = StyleSheet.create({
  list: { padding: space.lg, paddingBottom: space.xxl * 2 },
  note: { paddingHorizontal: space.xs },
  row: { marginVertical: space.xs },
});
