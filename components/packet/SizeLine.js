import { formatBytes, plural } from '../../utils/words';
import { FooterNote } from '../ui';

/** Stays in sight while the merchant leaves things out, further down the page. */
export default function SizeLine({ forecast: { pageCount, byteSize, isOverPages, isOverBytes } }) {
  const problem = (isOverPages && 'Too long to upload') || (isOverBytes && 'Too large to upload');
  return (
    <FooterNote isProblem={problem}>
      {problem || 'Fits the limit'}: about {plural(pageCount, 'page')}, {formatBytes(byteSize)}
    </FooterNote>
  );
}
