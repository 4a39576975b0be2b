import { Banner, Button } from '../ui';

const FIX_LABELS = {
  checklist: 'Go to the checklist',
  timeline: 'Go to the timeline',
  evidence: 'Go to the evidence',
  editor: 'Edit the case',
  statement: 'Edit the statement',
  settings: 'Open Settings',
  evidenceFile: 'Open that file',
};

export default function Warnings({ warnings, onFix }) {
  return warnings.map(({ key, title, lines, fix }) => (
    <Banner key={key} testID={`warning-${key}`} tone="caution" title={title} text={lines}>
      <Button look="link" icon="arrow-forward" label={FIX_LABELS[fix.to]} onPress={() => onFix(fix)} />
    </Banner>
  ));
}
