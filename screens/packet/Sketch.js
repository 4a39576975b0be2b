import { Image, StyleSheet, View } from 'react-native';

import { MINIATURE_WIDTH } from '../../components/packet/PageStrip';
import { useFileUri } from '../../hooks/useFileUri';
import { colors } from '../../theme/colors';

// The front pages' lines of text, as shares of the page's width. Zero is a gap.
const LINES = [70, 0, 45, 55, 40, 0, 100, 96, 100, 62, 0, 100, 92, 48, 0, 98, 100, 35];

function Picture({ cell: { tile, width, column }, scale }) {
  const uri = useFileUri(tile.thumbnail);
  const size = { width: width * scale, height: width * tile.aspect * scale };
  return (
    <View style={{ width: column * scale }}>
      <View style={[styles.picture, size]}>
        {uri && <Image source={{ uri }} style={StyleSheet.absoluteFill} />}
      </View>
    </View>
  );
}

/** A page that is not printed yet: a sheet's pictures where they will stand, or the shape of a letter. */
export default function Sketch({ page, forecast, paper: { width, margins } }) {
  const sheet = forecast?.sheets[page - 1 - forecast.frontPages];
  const scale = MINIATURE_WIDTH / width;
  const padding = { paddingTop: margins.top * scale, paddingHorizontal: margins.left * scale };
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, padding]}>
      {sheet
        ? sheet.map(({ cells, heading }, index) => (
            <View key={index} style={[styles.row, { paddingTop: heading * scale }]}>
              {cells.map((cell, at) => (
                <Picture key={at} cell={cell} scale={scale} />
              ))}
            </View>
          ))
        : LINES.map((share, index) => <View key={index} style={[styles.line, { width: `${share}%` }]} />)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  picture: { borderWidth: StyleSheet.hairlineWidth, borderColor: colors.rule },
  line: { height: 3, marginTop: 4, backgroundColor: colors.sand },
});
