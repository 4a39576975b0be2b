import { useEffect, useState } from 'react';

import { Badge, Line } from '../../components/ui';
import { tidied } from '../../services/text/pastedText';
import { tableIn } from '../../services/text/table';
import { plural } from '../../utils/words';

// A long log takes a moment to read, which typing must not wait for.
const AFTER_TYPING_MS = 250;

/** Says so when the text will print as a table. */
export default function TableNote({ text }) {
  const [table, setTable] = useState(null);
  useEffect(() => {
    const timer = setTimeout(() => setTable(tableIn(tidied(text))), AFTER_TYPING_MS);
    return () => clearTimeout(timer);
  }, [text]);
  if (!table) return null;
  const { header, rows } = table;
  const size = `${plural(rows.length, 'row')}, ${(header ?? rows[0]).length} columns`;
  return (
    <Line>
      <Badge tone="good" icon="table-chart" label={`Prints as a table: ${size}`} />
    </Line>
  );
}
