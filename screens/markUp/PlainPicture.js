import { memo } from 'react';
import { Image, PixelRatio, View } from 'react-native';

import { placedAt } from '../../components/markUp/placing';
import { useExhibitView } from '../../hooks/useExhibit';
import { unturnBox } from '../../utils/boxes';
import { range } from '../../utils/lists';

// A tall page is shown in bands, since a phone cannot hold it as one sharp picture.
const BAND_ASPECT = 1.5;
const PIXELS = { plain: 1200, sharp: 2400 };

function Band({ file, page, box, pixels }) {
  const { rotation } = file;
  const region = unturnBox(box, rotation);
  const { value: uri } = useExhibitView(file, page, { plain: true, rotation, region, width: pixels });
  if (!uri) return null;
  // Each reaches a hair under the next, so that no seam shows.
  const style = { flex: 1, marginBottom: box.y + box.height < 0.999 ? -0.5 : 0 };
  return (
    <View style={placedAt(box)}>
      <Image
        testID="markup-band"
        source={{ uri }}
        resizeMode="stretch"
        // Android would otherwise decode it at the size first shown, and zooming would blur it.
        resizeMethod="none"
        fadeDuration={0}
        aria-hidden
        style={style}
      />
    </View>
  );
}

/** The page as it came, turned as it prints. Only the bands near the view are drawn. */
function PlainPicture({ file, page, aspect, width, top, bottom }) {
  const count = Math.ceil(aspect / BAND_ASPECT);
  const bands = (pixels, margin) =>
    range(count)
      .filter((index) => index + 1 + margin > top * count && index - margin < bottom * count)
      .map((index) => (
        <Band
          key={index}
          {...{ file, page, pixels }}
          box={{ x: 0, y: index / count, width: 1, height: 1 / count }}
        />
      ));
  return (
    <>
      {bands(PIXELS.plain, 1)}
      {width * PixelRatio.get() > PIXELS.plain * 1.2 && bands(PIXELS.sharp, 0)}
    </>
  );
}

export default memo(PlainPicture);
