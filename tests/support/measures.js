// Exhibits as the page engine would measure them, for tests of the packet's rules.
import { planPacket } from '../../services/packet/plan';
import { dossierWith, TODAY } from './cases';
import { fileWith } from './evidence';

const tileOf = (shape) => ({ label: '', page: 1, isBody: true, ...shape });

export const TILES = {
  phone: tileOf({ look: 'screenshot', printWidth: 240, textSize: 9.5, aspect: 2.16 }),
  desktop: tileOf({ look: 'screenshot', printWidth: 499, textSize: 4.7, aspect: 9 / 16 }),
  page: tileOf({ look: 'page', printWidth: 420, textSize: 9, aspect: 1.41 }),
  receipt: tileOf({ look: 'page', printWidth: 300, textSize: 9, aspect: 1.41 }),
  photo: tileOf({ look: 'object', printWidth: 499, textSize: null, aspect: 0.75 }),
};

/** `bytes` is what the exhibit weighs at its best; the smaller levels take three quarters and half of that. */
export const measureWith = (tiles, bytes = 10_000) => ({
  tiles,
  weights: [bytes, bytes * 0.75, bytes / 2],
  remarks: [],
});

/** A case with one file for each measure. `change` may alter the dossier before it is planned. */
export function plannedWith(measures, details, change = () => {}) {
  const dossier = {
    ...dossierWith(details),
    evidence: measures.map((_, index) => fileWith({ id: `f${index}` })),
  };
  change(dossier);
  const plan = planPacket(dossier, { businessName: '', region: 'US', today: TODAY });
  const exhibits = plan.exhibits.map((exhibit) => ({ ...exhibit, ...measures[exhibit.id.slice(1)] }));
  return { dossier, plan, exhibits };
}
