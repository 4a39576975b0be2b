import { useEffect, useRef } from 'react';
import { FlatList, View } from 'react-native';

import { space } from '../../theme/spacing';
import { range } from '../../utils/lists';
import { TILE_WIDTH } from './PickTile';

const STEP = TILE_WIDTH + space.sm;
const MOST_AT_ONCE = 20;
const IN_SIGHT = 4;

const layoutOf = (_, index) => ({ index, length: STEP, offset: space.lg + STEP * index });

/** A row of tiles that runs to its panel's edges. Of a long one, only those near sight exist, or are drawn. */
export default function Filmstrip({ count, shownIndex, renderTile }) {
  const list = useRef(null);
  const sight = useRef({ left: 0, width: IN_SIGHT * STEP });
  // Gliding along a long one would start drawing every page on the way.
  const isLong = count > MOST_AT_ONCE;
  useEffect(() => {
    const { left, width } = sight.current;
    const { offset } = layoutOf(null, shownIndex);
    if (offset >= left && offset + TILE_WIDTH <= left + width) return;
    list.current?.scrollToOffset({ offset: Math.max(0, (shownIndex - 1) * STEP), animated: !isLong });
  }, [shownIndex, isLong]);
  return (
    <FlatList
      ref={list}
      horizontal
      data={range(count)}
      keyExtractor={String}
      getItemLayout={layoutOf}
      initialNumToRender={isLong ? IN_SIGHT : count}
      windowSize={3}
      onLayout={({ nativeEvent }) => (sight.current.width = nativeEvent.layout.width)}
      onScroll={({ nativeEvent }) => (sight.current.left = nativeEvent.contentOffset.x)}
      keyboardShouldPersistTaps="handled"
      style={{ marginHorizontal: -space.lg }}
      contentContainerStyle={{ paddingHorizontal: space.lg }}
      renderItem={({ index }) => <View style={{ width: STEP }}>{renderTile(index)}</View>}
    />
  );
}
