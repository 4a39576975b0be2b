import { useMemo, useState } from 'react';

import { CheckRow, Copy, Field, Stack } from '../../components/ui';
import { useActions } from '../../context/WorkbenchContext';
import { LEAST_QUERY, searchPages } from '../../services/reading/search';
import { plural } from '../../utils/words';
import { useSearchablePages } from './useSearchablePages';

const MOST_RESULTS = 8;

function summaryOf(file, pages, results) {
  const all = Object.values(pages);
  if (all.length < file.pageCount) return `Searching page ${all.length + 1} of ${file.pageCount}…`;
  const unread = all.filter(({ text }) => !text).length;
  return [
    results.length ? `Found on ${plural(results.length, 'page')}.` : 'Not found. Try one word of it.',
    results.length > MOST_RESULTS && `These are the first ${MOST_RESULTS}; add a word to narrow it.`,
    results.length > 0 && !file.chosenPages && 'Tick one to print only that page.',
    unread > 0 && `No writing could be read on ${plural(unread, 'page')}.`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** Finds the page with a clause. While every page prints, ticking a result chooses that one alone. */
export default function PageSearch({ file }) {
  const { updateEvidence, choosePage } = useActions();
  const [typed, setTyped] = useState('');
  const [hasSearched, setHasSearched] = useState(false);
  const pages = useSearchablePages(file, hasSearched);
  const results = useMemo(() => searchPages(pages, typed), [pages, typed]);
  const { caseId, id, chosenPages } = file;

  function type(text) {
    setTyped(text);
    setHasSearched(true);
  }

  function choose(page, isWanted) {
    if (!chosenPages) updateEvidence(caseId, id, { chosenPages: [page] });
    else if (!isWanted && chosenPages.length === 1) updateEvidence(caseId, id, { chosenPages: null });
    else choosePage(caseId, id, page, isWanted);
  }

  return (
    <Stack gap="xs">
      <Field
        label="Search this PDF"
        value={typed}
        onChange={type}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
      />
      {typed.trim().length >= LEAST_QUERY && (
        <Copy variant="caption" color="inkSoft">
          {summaryOf(file, pages, results)}
        </Copy>
      )}
      {results.slice(0, MOST_RESULTS).map(({ page, excerpt }) => (
        <CheckRow
          key={page}
          label={`Found on page ${page}`}
          name={[`Found on page ${page}`, excerpt]}
          detail={excerpt}
          checked={Boolean(chosenPages?.includes(page))}
          onChange={(isWanted) => choose(page, isWanted)}
        />
      ))}
    </Stack>
  );
}
