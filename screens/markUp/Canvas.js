import { useState } from 'react';
import { View } from 'react-native';

import MarkLayer from '../../components/markUp/MarkLayer';
import { Zoomable } from '../../components/ui';
import { marksOn } from '../../services/evidence/choices';
import { remainderOf } from '../../services/evidence/regions';
import { isStroke, planDrag } from '../../services/marks/dragging';
import { boxOfStroke, reshaped, withMark } from '../../services/marks/editing';
import { tapped } from '../../services/marks/tapping';
import { colors } from '../../theme/colors';
import { space } from '../../theme/spacing';
import { turnBox, unturnBox, WHOLE } from '../../utils/boxes';
import PlainPicture from './PlainPicture';

/** The page with its marks. They are views over an unmarked picture, so a drag draws nothing but them. */
export default function Canvas({ stored, page, aspect, marking, finds, bar, focus }) {
  const { marks, tool, selected } = marking;
  const [live, setLive] = useState(null);
  const { rotation } = stored;
  const shown = (box) => turnBox(box, rotation);
  const heldBox = selected ? shown(selected.box) : tool === 'crop' && WHOLE;

  function drag(start, size) {
    const plan = planDrag(selected?.kind ?? tool, heldBox || null, start, size);
    if (!plan) return null;
    const changed = !plan.isNew && selected;
    const markAt = (box) => reshaped(changed || { id: 'new', page, kind: tool }, unturnBox(box, rotation));
    let box = plan.boxAt(start);
    return {
      move(point) {
        box = plan.boxAt(point);
        setLive({ mark: markAt(box), hasHandles: !plan.isNew || tool === 'crop' });
      },
      cancel: () => setLive(null),
      end() {
        setLive(null);
        if (changed) marking.replace(markAt(box));
        else if (tool !== 'crop' && finds.pageText && isStroke(box, size))
          marking.add(boxOfStroke(tool, markAt(box).box, finds.pageText));
        else marking.add(markAt(box).box);
      },
    };
  }

  function tap(point, size) {
    if (tool === 'crop') return undefined;
    const lines = finds.lines.filter((line) => !marking.holds(line));
    const { mark, passage } = tapped({ tool, marks, lines, details: finds.details, rotation }, point, size);
    if (!passage) return void marking.select(mark);
    marking.markPassages([passage]);
    return marking.undo;
  }

  const drawn = marksOn({ ...stored, marks: live ? withMark(marks, live.mark) : marks }, page);
  const hints = {
    cover: finds.details,
    outline: finds.facts.filter(({ isOutlined }) => !isOutlined),
    crop: [],
  };
  return (
    <Zoomable
      label="The page"
      fit="whole"
      inset={space.xl}
      {...{ aspect, bar }}
      opensAt={focus && shown(focus)}
      tool={{ drag, tap }}
    >
      {({ width, height, top, bottom }) => (
        <View testID="markup-picture" style={{ flex: 1, backgroundColor: colors.paper }}>
          <PlainPicture file={stored} {...{ page, aspect, width, top, bottom }} />
          <MarkLayer
            size={{ width, height }}
            covers={drawn.blackOuts.map(shown)}
            outlines={drawn.outlines.map(shown)}
            veiled={[...remainderOf(WHOLE, [drawn.crop ?? WHOLE]), ...drawn.leftOut].map(shown)}
            hints={hints[tool].flatMap(({ boxes }) => boxes.map(shown))}
            hintStyle={tool === 'cover' ? 'private' : 'helpful'}
            held={live ? live.hasHandles && shown(live.mark.box) : heldBox}
          />
        </View>
      )}
    </Zoomable>
  );
}
