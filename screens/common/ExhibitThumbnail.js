import Thumbnail from '../../components/evidence/Thumbnail';
import { useExhibitThumbnail } from '../../hooks/useExhibit';
import { isPdf } from '../../services/evidence/fileTypes';

export default function ExhibitThumbnail({ file }) {
  return <Thumbnail uri={useExhibitThumbnail(file).value} isPdf={isPdf(file)} />;
}
