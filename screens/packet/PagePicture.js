import { useEffect, useState } from 'react';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';

import { Copy } from '../../components/ui';
import { useActions } from '../../context/WorkbenchContext';
import { colors } from '../../theme/colors';

/** A real page of a saved PDF, `width` pixels across. Its children, or its last picture, stay until it is drawn. */
export default function PagePicture({ packet, copy, page, width, children }) {
  const { drawPacketPage } = useActions();
  const [{ uri, hasFailed }, setDrawn] = useState({});
  useEffect(() => {
    const controller = new AbortController();
    drawPacketPage(packet, copy, { page, width }, controller.signal).then(
      (drawn) => !controller.signal.aborted && setDrawn({ uri: drawn }),
      () => !controller.signal.aborted && setDrawn((last) => ({ ...last, hasFailed: true })),
    );
    return () => controller.abort();
  }, [drawPacketPage, packet, copy, page, width]);

  if (uri) return <Image source={{ uri }} fadeDuration={0} aria-hidden style={StyleSheet.absoluteFill} />;
  if (children && !hasFailed) return children;
  return (
    <View style={styles.waiting}>
      {hasFailed ? (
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
