import { PixelRatio, StyleSheet, View } from 'react-native';

import { Copy, Zoomable } from '../../components/ui';
import { colors } from '../../theme/colors';
import { plural } from '../../utils/words';
import PagePicture from './PagePicture';

// The gap between pages, as a share of their width.
const GAP = 0.03;
// Few sizes, so that a small change of zoom draws nothing again.
const PIXEL_WIDTHS = [1100, 1700, 2400];

const pixelsFor = (width) =>
  PIXEL_WIDTHS.find((pixels) => pixels >= width * PixelRatio.get()) ?? PIXEL_WIDTHS.at(-1);

/** iOS decodes a picture once, at its view's size. So the view has the picture's own, and is scaled to the page. */
function atFullSize(pixels, aspect, shownWidth) {
  const width = pixels / PixelRatio.get();
  return {
    width,
    height: width * aspect,
    transformOrigin: 'left top',
    transform: [{ scale: shownWidth / width }],
  };
}

/** A PDF's pages one under another. Only those in sight and their neighbours hold a picture. */
export default function PageColumn({ packet, copy, pages, firstPage = 1 }) {
  const count = pages.length;
  const pageAspect = pages[0].height / pages[0].width;
  const aspect = count * (pageAspect + GAP) - GAP;
  const [step, tall] = [(pageAspect + GAP) / aspect, pageAspect / aspect];

  const opensAt = firstPage > 1 ? { x: 0, y: (firstPage - 1) * step, width: 1, height: tall } : undefined;

  const column = ({ width, height, top, bottom }) =>
    pages.map((_, index) => {
      const isWithin = (margin) => (index + 1 + margin) * step > top && (index - margin) * step < bottom;
      const pixels = isWithin(0) ? pixelsFor(width) : PIXEL_WIDTHS[0];
      return (
        <View
          key={index}
          testID="packet-page"
          accessible
          role="img"
          aria-label={`Page ${index + 1} of ${count}`}
          style={[styles.page, { top: index * step * height, width, height: tall * height }]}
        >
          {isWithin(1) && (
            <View style={atFullSize(pixels, pageAspect, width)}>
              <PagePicture packet={packet} copy={copy} page={index + 1} width={pixels} />
            </View>
          )}
        </View>
      );
    });

  return (
    <Zoomable
      opensAt={opensAt}
      label="Pages"
      aspect={aspect}
      bar={<Copy variant="label">{plural(count, 'page')}</Copy>}
    >
      {column}
    </Zoomable>
  );
}

const styles = StyleSheet.create({
  page: { position: 'absolute', overflow: 'hidden', backgroundColor: colors.paper },
});
