import { memo } from 'react';

import EvidenceRow from '../../components/evidence/EvidenceRow';
import { ROUTES } from '../../constants/routes';
import { useExhibitFacts } from '../../hooks/useExhibit';
import { itemsLinkedTo } from '../../services/checklist/checklist';
import { extentOf } from '../../services/evidence/extent';
import { captionOf } from '../../services/letter/captions';
import { without } from '../../utils/lists';
import ExhibitThumbnail from '../common/ExhibitThumbnail';
import { useFileFlags } from '../markUp/useFileFlags';

const PARTLY_DRAWN = { label: 'Not all of it prints', tone: 'caution' };

const isAlike = (a, b) => a.file === b.file && JSON.stringify(a.shown) === JSON.stringify(b.shown);

// Kept from drawing again, so that adding the sixtieth file costs little more than the first did.
const Drawn = memo(function Drawn({ file, shown, navigation }) {
  return (
    <EvidenceRow
      testID="evidence-item"
      thumbnail={<ExhibitThumbnail file={file} />}
      isUnwritten={!file.caption}
      detail={file.fileName}
      onPress={() => navigation.navigate(ROUTES.evidenceFile, { caseId: file.caseId, evidenceId: file.id })}
      {...shown}
    />
  );
}, isAlike);

export default function FileRow({ dossier, file, letter, navigation }) {
  const hasRemarks = useExhibitFacts(file).value?.remarks.length > 0;
  const caption = captionOf(file, dossier);
  const labels = itemsLinkedTo(dossier.items, file.id).map(({ label }) => label);
  const shown = {
    place: letter
      ? [`Exhibit ${letter}`, extentOf(file)].filter(Boolean).join(' · ')
      : 'Left out of the packet',
    isPrinted: Boolean(letter),
    caption,
    linkedLabels: without(labels, caption),
    flags: [...(hasRemarks ? [PARTLY_DRAWN] : []), ...useFileFlags(file, dossier)],
  };
  return <Drawn file={file} shown={shown} navigation={navigation} />;
}
