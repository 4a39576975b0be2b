import Filmstrip from '../../components/evidence/Filmstrip';
import PickTile from '../../components/evidence/PickTile';
import { Button, Copy, Panel, Spread } from '../../components/ui';
import { useActions } from '../../context/WorkbenchContext';
import { useExhibitView } from '../../hooks/useExhibit';
import { chosenPagesOf, isChosen } from '../../services/evidence/choices';
import PageSearch from '../markUp/PageSearch';
import PageRangeForm from './PageRangeForm';

const TILE_PIXELS = { width: 270, height: 350 };
const LONG_FROM_PAGES = 4;

function Tile({ file, page, region, ...tile }) {
  return <PickTile uri={useExhibitView(file, page, { region, ...TILE_PIXELS }).value} {...tile} />;
}

const Heading = ({ title, kept, count }) => (
  <Spread>
    <Copy variant="label">{title}</Copy>
    <Copy variant="caption" color="inkSoft">
      {kept} of {count} ticked
    </Copy>
  </Spread>
);

function Pages({ file, place }) {
  const { choosePage, updateEvidence } = useActions();
  const { caseId, id, pageCount } = file;
  const pages = chosenPagesOf(file);

  function chooseRange(chosenPages) {
    updateEvidence(caseId, id, { chosenPages });
    place.showFirst();
  }

  return (
    <Panel>
      <Heading title="Pages that print" kept={pages.length} count={pageCount} />
      <Filmstrip
        count={pageCount}
        shownIndex={place.page - 1}
        renderTile={(index) => (
          <Tile
            file={file}
            page={index + 1}
            name={`Page ${index + 1}`}
            prints={isChosen(file, index + 1) ? 'all' : 'none'}
            isShown={index + 1 === place.page}
            onShow={() => place.showPage(index + 1)}
            onChoose={(isWanted) => choosePage(caseId, id, index + 1, isWanted)}
          />
        )}
      />
      {pageCount >= LONG_FROM_PAGES && (
        <>
          <PageRangeForm key={pages.join()} pages={pages} pageCount={pageCount} onChoose={chooseRange} />
          <PageSearch file={file} />
        </>
      )}
    </Panel>
  );
}

function Parts({ file, place: { page, part, parts, showPart } }) {
  const { choosePart } = useActions();
  const choose = (index, isKept) => choosePart(file.caseId, file.id, parts[index], isKept);
  const partly = parts.findIndex(({ prints }) => prints === 'some');
  return (
    <Panel>
      <Heading
        title={file.pageCount > 1 ? `Parts of page ${page} that print` : 'Parts that print'}
        kept={parts.filter(({ prints }) => prints !== 'none').length}
        count={parts.length}
      />
      <Filmstrip
        count={parts.length}
        shownIndex={part}
        renderTile={(index) => (
          <Tile
            file={file}
            page={page}
            region={parts[index].box}
            name={`Part ${index + 1}`}
            prints={parts[index].prints}
            isShown={index === part}
            onShow={() => showPart(index)}
            onChoose={(isKept) => choose(index, isKept)}
          />
        )}
      />
      {partly >= 0 && (
        <Spread>
          <Copy variant="caption" color="inkSoft">
            What you left out of part {partly + 1} stays out.
          </Copy>
          <Button look="link" icon="undo" label="Put it back" onPress={() => choose(partly, true)} />
        </Spread>
      )}
    </Panel>
  );
}

/** Pages and parts, chosen by looking at them. A file of one piece has nothing to choose. */
export default function WhatPrints({ file, place }) {
  const hasParts = place.parts.length > 1 || place.parts.some(({ prints }) => prints !== 'all');
  return (
    <>
      {file.pageCount > 1 && <Pages file={file} place={place} />}
      {hasParts && <Parts file={file} place={place} />}
    </>
  );
}
