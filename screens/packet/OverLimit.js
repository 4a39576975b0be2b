import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Copy, Panel, Stack, Touch } from '../../components/ui';
import { useActions } from '../../context/WorkbenchContext';
import { extentOf } from '../../services/evidence/extent';
import { excessTitle, remedyOf } from '../../services/packet/remedies';
import { space } from '../../theme/spacing';
import ExhibitThumbnail from '../common/ExhibitThumbnail';

/** What would bring a packet within its limit: another limit, or cuts that are enough. */
export default function OverLimit({ dossier, plan, forecast, onFix }) {
  const caseId = dossier.dispute.id;
  const { editCase, updateEvidence } = useActions();
  const { cuts, ownLimit, lines } = useMemo(
    () => remedyOf(dossier, plan, forecast),
    [dossier, plan, forecast],
  );
  return (
    <Panel testID={forecast.isOverPages ? 'warning-pages' : 'warning-bytes'}>
      <Stack gap="xs">
        <Copy variant="action" color="badInk">
          {excessTitle(forecast, plan.limit)}
        </Copy>
        {lines.map((line) => (
          <Copy key={line} variant="detail">
            {line}
          </Copy>
        ))}
      </Stack>
      {ownLimit && (
        <Button
          look="small"
          label={`Use ${ownLimit.name}’s limit`}
          onPress={() => editCase(caseId, { uploadLimit: ownLimit.key })}
        />
      )}
      {cuts.length > 0 && (
        <>
          <View style={styles.cuts}>
            {cuts.map(({ id, letter, file }) => (
              <Touch
                key={id}
                testID="cut"
                label={['Open that file', `Exhibit ${letter}`, file.fileName, extentOf(file)]}
                onPress={() => onFix({ to: 'evidenceFile', evidenceId: id })}
                style={styles.cut}
              >
                <ExhibitThumbnail file={file} />
                <Copy variant="badge">{letter}</Copy>
              </Touch>
            ))}
          </View>
          <Button
            look={plan.made ? 'main' : 'small'}
            icon="content-cut"
            label={cuts.length > 1 ? `Leave out these ${cuts.length}` : `Leave out Exhibit ${cuts[0].letter}`}
            onPress={() => cuts.forEach(({ id }) => updateEvidence(caseId, id, { included: false }))}
          />
        </>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  cuts: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  cut: { alignItems: 'center' },
});
