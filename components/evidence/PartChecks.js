import { View } from 'react-native';

import { space } from '../../theme/spacing';
import { toggled } from '../../utils/lists';
import { Copy, Icon, Touch } from '../ui';

/** Which parts of a tall screenshot print. `only` shows the tick of a single part. */
export default function PartChecks({ file: { prepared, omittedParts, fileName }, only, onChange }) {
  return (
    <View style={{ flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md }}>
      {(only === undefined ? [...prepared.parts.keys()] : [only]).map((part) => {
        const isKept = !omittedParts.includes(part);
        return (
          <Touch
            key={part}
            role="checkbox"
            label={`Part ${part + 1} of ${fileName}`}
            aria-checked={isKept}
            onPress={() => onChange(toggled(omittedParts, part))}
            style={{ flexDirection: 'row', alignItems: 'center', gap: space.xs }}
          >
            <Icon
              name={isKept ? 'check-box' : 'check-box-outline-blank'}
              color={isKept ? 'goodSolid' : 'outline'}
            />
            <Copy variant="label">Part {part + 1}</Copy>
          </Touch>
        );
      })}
    </View>
  );
}
