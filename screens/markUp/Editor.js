import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import ToolPicker from '../../components/markUp/ToolPicker';
import { Banner, Button, Copy, IconButton, Page, PageFooter, useUnsaved } from '../../components/ui';
import { useActions } from '../../context/WorkbenchContext';
import { useExhibitFacts } from '../../hooks/useExhibit';
import { chosenPagesOf, printedPagesOf } from '../../services/evidence/choices';
import { reshaped } from '../../services/marks/editing';
import { colors } from '../../theme/colors';
import { space } from '../../theme/spacing';
import { explain } from '../../utils/problem';
import Canvas from './Canvas';
import LineList from './LineList';
import NextStep from './NextStep';
import PageTurner from './PageTurner';
import QuoteForm from './QuoteForm';
import { useMarking } from './useMarking';
import { usePageFinds } from './usePageFinds';
import { useScreenReader } from './useScreenReader';

const TWO_FINGERS = (
  <Copy variant="caption" color="inkSoft" maxFontSizeMultiplier={1} numberOfLines={2}>
    Two fingers zoom and scroll
  </Copy>
);

const aspectOf = ({ width, height }, rotation) => (rotation % 180 ? width / height : height / width);

export default function Editor({ dossier, stored, params, onLeave }) {
  const { saveMarks } = useActions();
  const [page, setPage] = useState(params.page ?? printedPagesOf(stored)[0] ?? 1);
  const marking = useMarking(stored, page);
  const finds = usePageFinds(marking.file, page, dossier);
  const { value: facts, error } = useExhibitFacts(stored);
  const hasScreenReader = useScreenReader();
  const [prefersLines, setPrefersLines] = useState(null);
  const [quoting, setQuoting] = useState(null);
  const withdraw = useUnsaved(marking.isChanged, 'Discard your marks?');
  const showsLines = prefersLines ?? hasScreenReader;

  const subtitle = stored.pageCount > 1 && `Page ${page} of ${stored.pageCount}`;
  const pages = chosenPagesOf(stored);
  const turner = pages.some((other) => other !== page) && (
    <PageTurner {...{ pages, page }} onTurn={setPage} />
  );

  function save() {
    if (marking.isChanged) saveMarks(stored.caseId, stored.id, marking.file.marks);
    withdraw();
    onLeave();
  }

  function endQuoting(quote) {
    marking.replace(quote ? { ...quoting, quote } : reshaped(quoting, quoting.box));
    setQuoting(null);
  }

  const picture = facts ? (
    <Canvas
      key={page}
      {...{ stored, page, marking, finds }}
      aspect={aspectOf(facts.pages[page - 1], stored.rotation)}
      bar={turner || TWO_FINGERS}
      focus={marking.selected?.box ?? (page === params.page && params.box)}
    />
  ) : (
    <View style={styles.waiting}>
      {error ? (
        <Banner tone="bad" text={explain(error)} />
      ) : (
        <ActivityIndicator color={colors.ink} aria-label="Opening the page" />
      )}
    </View>
  );

  const actions = (
    <>
      <IconButton
        icon={showsLines ? 'image' : 'format-list-bulleted'}
        label={showsLines ? 'Show the picture' : 'List the lines'}
        color="inkInverse"
        onPress={() => setPrefersLines(!showsLines)}
      />
      <IconButton
        icon="undo"
        label="Undo"
        color="inkInverse"
        disabled={!marking.canUndo}
        onPress={marking.undo}
      />
    </>
  );

  return (
    <>
      {quoting && <QuoteForm offered={quoting.quote} onDone={endQuoting} onCancel={() => setQuoting(null)} />}
      {/* Hidden and not removed, so that the picture keeps its zoom and place. */}
      <View style={quoting ? styles.hidden : styles.fill}>
        <Page title="Mark up" subtitle={subtitle} onBack={onLeave} actions={actions}>
          {showsLines ? <LineList key={page} {...{ marking, finds }} bar={turner} /> : picture}
          <PageFooter>
            <NextStep marking={marking} finds={finds} onQuote={setQuoting} />
            <View style={styles.tools}>
              <ToolPicker value={marking.tool} onChange={marking.chooseTool} />
              <View style={styles.save}>
                <Button look="main" label="Save" onPress={save} />
              </View>
            </View>
          </PageFooter>
        </Page>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { display: 'none' },
  waiting: { flex: 1, justifyContent: 'center', padding: space.lg },
  tools: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  save: { flexGrow: 1 },
});
