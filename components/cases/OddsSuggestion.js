import { Button, Copy, Icon, Line, Panel } from '../ui';

/** Offered, never applied by itself. */
export default function OddsSuggestion({ suggestion, current, onApply }) {
  if (!suggestion) {
    return (
      <Copy variant="detail" color="inkSoft">
        Tick what you have under Checklist and add dates under Timeline, and the app will estimate your odds.
      </Copy>
    );
  }
  const { percent, reasons } = suggestion;
  return (
    <Panel>
      <Line>
        <Icon name="lightbulb-outline" color="inkLink" />
        <Copy variant="action" testID="suggested-odds">
          Your evidence suggests about {percent}%
        </Copy>
      </Line>
      {reasons.map((reason) => (
        <Copy key={reason} variant="detail">
          {reason}
        </Copy>
      ))}
      <Copy variant="caption" color="inkSoft">
        An estimate from what you have entered so far.
      </Copy>
      {percent !== current && (
        <Button look="small" label={`Use ${percent}%`} onPress={() => onApply(percent)} />
      )}
    </Panel>
  );
}
