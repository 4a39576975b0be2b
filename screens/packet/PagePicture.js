import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';

import { Copy } from '../../components/ui';
import { useActions } from '../../context/WorkbenchContext';
import { useLoaded } from '../../hooks/useLoaded';
import { colors } from '../../theme/colors';

/** A real page of a saved PDF, `width` pixels across. Its children, or its last picture, stay until it is drawn. */
export default function PagePicture({ packet, copy, page, width, children }) {
  const { drawPacketPage } = useActions();
  const { value, previous, error } = useLoaded([packet.id, copy, page, width].join(), (signal) =>
    drawPacketPage(packet, copy, { page, width }, signal),
  );
  const uri = value ?? previous;

  // Android would otherwise halve a large picture.
  if (uri)
    return (
      <Image
        source={{ uri }}
        resizeMethod="none"
        fadeDuration={0}
        aria-hidden
        style={StyleSheet.absoluteFill}
      />
    );
  if (children && !error) return children;
  return (
    <View style={styles.waiting}>
      {error ? (
        <Copy variant="caption" color="inkSoft">
          Could not be drawn
        </Copy>
      ) : (
        <ActivityIndicator color={colors.outline} aria-hidden />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  waiting: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
