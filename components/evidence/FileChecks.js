import { View } from 'react-native';

import { CheckRow, Copy } from '../ui';

/** A tick for each of a case's files. */
export default function FileChecks({ title, evidence, checkedIds, onChange }) {
  if (!evidence.length) return null;
  return (
    <View>
      <Copy variant="label">{title}</Copy>
      {evidence.map(({ id, fileName, caption }) => (
        <CheckRow
          key={id}
          label={fileName}
          detail={caption}
          checked={checkedIds.includes(id)}
          onChange={(isChecked) => onChange(id, isChecked)}
        />
      ))}
    </View>
  );
}
