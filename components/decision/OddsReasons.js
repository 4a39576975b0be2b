import { hasOwnOdds } from '../../services/decision/odds';
import { Button, Copy, Spread, Stack } from '../ui';

/** What the card had no room for. Beside the merchant's own figure, the app's odds are only offered. */
export default function OddsReasons({ dispute, assessment: { odds, reasons, gist, tip }, onFollow }) {
  const lines = [...(reasons.join(' ') === gist ? [] : reasons), tip].filter(Boolean);
  const isOffered = hasOwnOdds(dispute);
  if (!isOffered && !lines.length) return null;
  return (
    <Stack gap="xs" testID="odds-reasons">
      {isOffered && (
        <Spread>
          <Copy variant="action" testID="suggested-odds">
            Your case suggests about {odds.percent}%
          </Copy>
          <Button look="small" label={`Use ${odds.percent}%`} onPress={onFollow} />
        </Spread>
      )}
      {lines.map((line) => (
        <Copy key={line} variant="detail">
          {line}
        </Copy>
      ))}
    </Stack>
  );
}
