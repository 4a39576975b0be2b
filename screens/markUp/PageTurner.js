import { IconButton, Line } from '../../components/ui';

export default function PageTurner({ pages, page, onTurn }) {
  const before = pages.filter((other) => other < page).at(-1);
  const after = pages.find((other) => other > page);

  return (
    <Line style={{ gap: 0 }}>
      <IconButton
        icon="chevron-left"
        label="Previous page"
        disabled={!before}
        onPress={() => onTurn(before)}
      />
      <IconButton icon="chevron-right" label="Next page" disabled={!after} onPress={() => onTurn(after)} />
    </Line>
  );
}
