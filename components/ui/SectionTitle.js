import { space } from '../../theme/spacing';
import Copy from './Copy';
import { Spread } from './layout';

export default function SectionTitle({ title, aside }) {
  return (
    <Spread style={{ paddingHorizontal: space.xs, paddingTop: space.xs }}>
      <Copy variant="action" role="heading" aria-level={2}>
        {title}
      </Copy>
      {Boolean(aside) && (
        <Copy variant="detail" color="inkSoft">
          {aside}
        </Copy>
      )}
    </Spread>
  );
}
