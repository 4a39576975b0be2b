import { View } from 'react-native';

import { readShare, shareOf } from '../../services/decision/shares';
import { formatTyped } from '../../utils/money';
import { CheckRow, LiveMoney } from '../ui';

/** A defence or a concession. Once chosen it gives its advice, and asks for its sum if it covers only a part. */
export default function ChoiceRow({ choice, dispute, signs, onChoose, onShare }) {
  const { label, detail, advice, isChosen } = choice;
  const share = isChosen && shareOf(choice);
  return (
    <View>
      <CheckRow
        label={label}
        detail={(isChosen && advice) || detail}
        checked={isChosen}
        onChange={onChoose}
      />
      {share && (
        <LiveMoney
          label={share.label}
          currency={dispute.currency}
          signs={signs}
          format={(minor) => (minor ? formatTyped(minor, dispute.currency, signs) : '')}
          read={(text) => readShare(text, dispute, signs)}
          value={dispute[share.field]}
          onCommit={onShare}
        />
      )}
    </View>
  );
}
