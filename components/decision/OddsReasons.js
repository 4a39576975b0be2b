import { hasOwnOdds } from '../../services/decision/odds';
import { Button, Copy, Spread, Stack } from '../ui';

/** The reasons for the app's odds, which are only offered beside the merchant's own figure. */
export default function OddsReasons({ dispute, assessment: { odds, reasons }, onFollow }) {
  const lines = reasons.length ? reasons : ['A starting guess, until you answer the questions.'];
  return (
    <Stack gap="xs" testID="odds-reasons">
      {hasOwnOdds(dispute) && (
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
