import { answered, markedUnavailable, newItem, ticked } from '../services/checklist/checklist';
import { exhibitIdsOf } from '../services/letter/citations';
import { replaceById } from '../utils/lists';

export function createChecklistActions({ device, dossierOf, save }) {
  const setItems = (caseId, change) => save(caseId, { checklist: change(dossierOf(caseId).items) });
  const changing = (change) => (caseId, itemId, value) =>
    setItems(caseId, (items) => replaceById(items, itemId, (item) => change(item, value)));

  return {
    tickItem: changing(ticked),
    markItemUnavailable: changing(markedUnavailable),
    answerItem: (caseId, itemId, answer) =>
      changing((item) => answered(item, answer, exhibitIdsOf(dossierOf(caseId).evidence)))(caseId, itemId),
    addItem: (caseId, label) =>
      setItems(caseId, (items) => [...items, newItem(device.newId(), caseId, { label })]),
    removeItem: (caseId, itemId) => setItems(caseId, (items) => items.filter(({ id }) => id !== itemId)),
  };
}
