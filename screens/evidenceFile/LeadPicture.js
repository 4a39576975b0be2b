import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';

import { Badge, Banner, Icon, Touch } from '../../components/ui';
import { isChosen } from '../../services/evidence/choices';
import { colors } from '../../theme/colors';
import { corners, space } from '../../theme/spacing';
import { explain } from '../../utils/problem';

const HEIGHT = 280;

export function placeName(file, { page, part, parts }) {
  const names = [
    file.pageCount > 1 && `Page ${page} of ${file.pageCount}`,
    parts.length > 1 && `Part ${part + 1} of ${parts.length}`,
  ];
  return names.filter(Boolean).join(' · ');
}

/** The picture that prints, as it prints. */
export default function LeadPicture({ file, place, onPress }) {
  const { value, previous, error } = place.picture;
  if (error) return <Banner tone="bad" title="It could not be drawn" text={explain(error)} />;
  const uri = (value ?? previous)?.uri;
  const isLeftOut = !isChosen(file, place.page) || place.parts[place.part]?.prints === 'none';
  const label = [placeName(file, place), isLeftOut && 'Left out'].filter(Boolean).join(' · ');
  return (
    <Touch label={['View full screen', label]} aria-busy={!value} onPress={onPress} style={styles.stage}>
      {uri && (
        <Image
          aria-hidden
          source={{ uri }}
          resizeMode="contain"
          style={[styles.picture, (isLeftOut || !value) && styles.faded]}
        />
      )}
      {!value && (
        <ActivityIndicator aria-hidden size="large" color={colors.ink} style={StyleSheet.absoluteFill} />
      )}
      <View style={styles.foot}>
        {label ? <Badge label={label} tone={isLeftOut ? 'note' : 'plain'} /> : <View />}
        <View style={styles.zoom}>
          <Icon name="zoom-out-map" size={18} />
        </View>
      </View>
    </Touch>
  );
}

const styles = StyleSheet.create({
  stage: {
    height: HEIGHT,
    padding: space.sm,
    borderWidth: 1,
    borderRadius: corners.card,
    borderColor: colors.rule,
    backgroundColor: colors.sand,
  },
  picture: { flex: 1 },
  faded: { opacity: 0.4 },
  foot: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    bottom: space.sm,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  zoom: {
    padding: space.xs + 2,
    borderWidth: 1,
    borderRadius: corners.pill,
    borderColor: colors.rule,
    backgroundColor: colors.page,
  },
});
