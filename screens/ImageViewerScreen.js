import { ActivityIndicator, Image } from 'react-native';

import PrintCheck from '../components/evidence/PrintCheck';
import { Banner, Grow, IconButton, Page, PageFooter, Spread, Zoomable } from '../components/ui';
import { useActions } from '../context/WorkbenchContext';
import { isChosen } from '../services/evidence/choices';
import { colors } from '../theme/colors';
import { explain } from '../utils/problem';
import withFile from './common/withFile';
import { placeName } from './evidenceFile/LeadPicture';
import { usePlace } from './evidenceFile/usePlace';

function Stepper({ noun, number, count, onStep, ...check }) {
  const step = (word, icon, to) => (
    <IconButton
      icon={icon}
      label={`${word} ${noun.toLowerCase()}`}
      disabled={to < 1 || to > count}
      onPress={() => onStep(to)}
    />
  );
  return (
    <Spread>
      {step('Previous', 'chevron-left', number - 1)}
      <PrintCheck name={`${noun} ${number}`} {...check} />
      {step('Next', 'chevron-right', number + 1)}
    </Spread>
  );
}

/** One page or part, large enough to read, with its tick. */
function ImageViewerScreen({ navigation, params, file }) {
  const { choosePage, choosePart } = useActions();
  const place = usePlace(file, params);
  const { page, part, parts } = place;
  const { value, previous, error } = place.picture;
  const picture = value ?? previous;

  return (
    <Page title={file.fileName} subtitle={placeName(file, place)} onBack={navigation.goBack}>
      {picture ? (
        <Zoomable key={`${page} ${part}`} label={file.fileName} aspect={picture.aspect} fit="whole">
          <Image
            aria-hidden
            source={{ uri: picture.uri }}
            resizeMode="contain"
            resizeMethod="none"
            style={{ flex: 1, opacity: value ? 1 : 0.4 }}
          />
        </Zoomable>
      ) : (
        <Grow style={{ justifyContent: 'center' }}>
          {error ? (
            <Banner tone="bad" text={explain(error)} />
          ) : (
            <ActivityIndicator aria-label="Drawing" size="large" color={colors.ink} />
          )}
        </Grow>
      )}
      {(file.pageCount > 1 || parts.length > 1) && (
        <PageFooter>
          {parts.length > 1 && (
            <Stepper
              noun="Part"
              number={part + 1}
              count={parts.length}
              prints={parts[part].prints}
              onStep={(number) => place.showPart(number - 1)}
              onChoose={(isKept) => {
                place.showPart(part);
                choosePart(file.caseId, file.id, parts[part], isKept);
              }}
            />
          )}
          {file.pageCount > 1 && (
            <Stepper
              noun="Page"
              number={page}
              count={file.pageCount}
              prints={isChosen(file, page) ? 'all' : 'none'}
              onStep={place.showPage}
              onChoose={(isWanted) => choosePage(file.caseId, file.id, page, isWanted)}
            />
          )}
        </PageFooter>
      )}
    </Page>
  );
}

export default withFile(ImageViewerScreen);
