import { hasOwnOdds } from '../../services/decision/odds';
import { Button, Copy, Spread, Stack } from '../ui';

/** The app's odds with their reasons. Beside the merchant's own figure they are only offered. */
export default function OddsReasons({ dispute, assessment: { odds, reasons }, onFollow }) {
  const lines = reasons.length ? reasons : ['A starting guess for this reason. Each answer moves it.'];
  return (
    <Stack gap="xs">
      <Spread>
        <Copy variant="action" testID="suggested-odds">
          Your case suggests about {odds.percent}%
        </Copy>
        {hasOwnOdds(dispute) && <Button look="small" label={`Use ${odds.percent}%`} onPress={onFollow} />}
      </Spread>
      {lines.map((line) => (
        <Copy key={line} variant="detail">
          {line}
        </Copy>
      ))}
    </Stack>
  );
}
