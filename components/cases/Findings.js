import { Banner } from '../ui';

function lookOf({ effect, tentative, conflict }) {
  if (effect === 'helps')
    return tentative ? { word: 'May help', tone: 'note' } : { word: 'Helps', tone: 'good' };
  if (conflict) return { word: 'Check', tone: 'bad' };
  return tentative ? { word: 'May hurt', tone: 'caution' } : { word: 'Hurts', tone: 'bad' };
}

export default function Findings({ findings }) {
  return findings.map((finding) => {
    const { word, tone } = lookOf(finding);
    return <Banner key={finding.key} tone={tone} title={`${word}: ${finding.title}`} text={finding.detail} />;
  });
}
