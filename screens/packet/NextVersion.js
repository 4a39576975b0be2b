import { ActivityIndicator } from 'react-native';

import PageStrip from '../../components/packet/PageStrip';
import { Banner, Copy, Line, Panel, Spread } from '../../components/ui';
import { colors } from '../../theme/colors';
import { space } from '../../theme/spacing';
import { explain } from '../../utils/problem';
import { plural } from '../../utils/words';
import Sketch from './Sketch';

/** The pages that Generate would make. */
export default function NextVersion({ title, paper, forecast, error }) {
  if (error) return <Banner tone="bad" title="The pages could not be drawn" text={explain(error)} />;
  return (
    <Panel style={{ paddingTop: space.md, paddingBottom: 0 }}>
      <Spread>
        <Copy variant="heading">{title}</Copy>
        {forecast ? (
          <Copy variant="detail" color="inkSoft" testID="planned-pages">
            About {plural(forecast.pageCount, 'page')}
          </Copy>
        ) : (
          <Line>
            <ActivityIndicator color={colors.outline} aria-hidden />
            <Copy variant="detail" color="inkSoft">
              Laying out the pages
            </Copy>
          </Line>
        )}
      </Spread>
      <PageStrip
        count={forecast?.pageCount ?? 1}
        paper={paper}
        renderPage={(page) => <Sketch page={page} forecast={forecast} paper={paper} />}
      />
    </Panel>
  );
}
