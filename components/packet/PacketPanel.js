import { fullDay, toDay } from '../../utils/dates';
import { formatBytes, plural } from '../../utils/words';
import { Badge, Button, Cells, Copy, IconButton, Grow, Line, Panel, Spread } from '../ui';

/** One generated version: its real size, and the ways to open and share it. */
export default function PacketPanel({ packet, isCurrent, onOpen, onShare, onDelete, children }) {
  return (
    <Panel testID="packet">
      <Line>
        <Grow>
          <Spread style={{ justifyContent: 'flex-start' }}>
            <Copy variant="heading">Version {packet.version}</Copy>
            <Badge label={isCurrent ? 'Ready' : 'Out of date'} tone={isCurrent ? 'good' : 'caution'} />
          </Spread>
          <Copy variant="detail" color="inkSoft" testID="packet-size">
            {plural(packet.uploadPageCount, 'page')} · {formatBytes(packet.uploadByteSize)} ·{' '}
            {fullDay(toDay(new Date(packet.generatedAt)))}
          </Copy>
        </Grow>
        <IconButton
          icon="delete-outline"
          color="inkSoft"
          label={`Delete version ${packet.version}`}
          onPress={onDelete}
        />
      </Line>
      {children}
      <Cells>
        <Button look="small" icon="visibility" label="Open" onPress={onOpen} />
        <Button look="small" icon="ios-share" label="Share review draft" onPress={() => onShare('review')} />
      </Cells>
      <Button
        look={isCurrent ? 'main' : 'small'}
        icon="ios-share"
        label="Share upload copy"
        onPress={() => onShare('upload')}
      />
    </Panel>
  );
}
