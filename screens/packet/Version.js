import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import PageStrip from '../../components/packet/PageStrip';
import {
  Badge,
  Button,
  Cells,
  Copy,
  Grow,
  IconButton,
  Line,
  Panel,
  Spread,
  Touch,
  useDialog,
} from '../../components/ui';
import { ROUTES } from '../../constants/routes';
import { useActions } from '../../context/WorkbenchContext';
import { useAttempt } from '../../hooks/useAttempt';
import { mayShowMore, standingOf } from '../../services/packet/plan';
import { space } from '../../theme/spacing';
import { fullDay, localDayOf } from '../../utils/dates';
import { formatBytes, plural } from '../../utils/words';
import PagePicture from './PagePicture';
import Sketch from './Sketch';

const BADGES = {
  ready: { label: 'Ready', tone: 'good' },
  over: { label: 'Over the limit', tone: 'bad' },
  outOfDate: { label: 'Out of date', tone: 'caution' },
};
const MINIATURE_PIXELS = 372;

/** One generated version. It opens and shares on any plan. The current one shows its pages. */
export default function Version({ packet, plan, forecast }) {
  const { caseId, id, version } = packet;
  const navigation = useNavigation();
  const { sharePacket, deletePacket } = useActions();
  const [attempt] = useAttempt();
  const dialog = useDialog();
  const isCurrent = packet === plan.made;
  const open = (copy, page) => navigation.navigate(ROUTES.pages, { caseId, packetId: id, copy, page });
  const isMeant = () =>
    !mayShowMore(packet, plan) ||
    dialog.confirm('Share anyway', {
      title: `Share version ${version}?`,
      message:
        'It was made before you changed its exhibits, so it still shows whatever you have covered or removed since.',
    });
  const share = (copy) => attempt(async () => (await isMeant()) && sharePacket(packet, copy));

  async function remove() {
    if (await dialog.confirmLoss('Delete', `Delete version ${version}?`, 'Both of its PDFs are deleted.'))
      await deletePacket(caseId, id);
  }

  const miniature = (page) => (
    <Touch
      label={`Look at page ${page}`}
      onPress={() => open('upload', page)}
      style={StyleSheet.absoluteFill}
    >
      <PagePicture packet={packet} copy="upload" page={page} width={MINIATURE_PIXELS}>
        <Sketch page={page} forecast={forecast} paper={plan.paper} />
      </PagePicture>
    </Touch>
  );

  return (
    <Panel testID="packet" style={styles.card}>
      <Line>
        <Grow>
          <Spread style={styles.title}>
            <Copy variant="heading">Version {version}</Copy>
            <Badge {...BADGES[standingOf(packet, plan)]} />
          </Spread>
          <Copy variant="detail" color="inkSoft" testID="packet-size">
            {plural(packet.uploadPageCount, 'page')} · {formatBytes(packet.uploadByteSize)} ·{' '}
            {fullDay(localDayOf(packet.generatedAt))}
          </Copy>
        </Grow>
        <IconButton
          icon="delete-outline"
          color="inkSoft"
          label={`Delete version ${version}`}
          onPress={() => attempt(remove)}
        />
      </Line>
      {isCurrent && <PageStrip count={packet.uploadPageCount} paper={plan.paper} renderPage={miniature} />}
      <Cells>
        <Button look="small" icon="visibility" label="Open" onPress={() => open('review')} />
        <Button look="small" icon="ios-share" label="Share review draft" onPress={() => share('review')} />
        {!isCurrent && (
          <Button look="small" icon="ios-share" label="Share upload copy" onPress={() => share('upload')} />
        )}
      </Cells>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.md },
  title: { justifyContent: 'flex-start' },
});
