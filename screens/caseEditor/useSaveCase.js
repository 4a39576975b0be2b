import { useState } from 'react';

import { useDialog } from '../../components/ui';
import { ROUTES } from '../../constants/routes';
import { useActions } from '../../context/WorkbenchContext';
import { mayHaveComeBack } from '../../services/cases/status';
import { fullDay } from '../../utils/dates';

/** What Save does in the editor: asks about anything doubtful, stores the case and moves on. */
export function useSaveCase({ navigation, params, scene, editor }) {
  const { newId, createCase, copyCase, editCase, answerAgain } = useActions();
  const dialog = useDialog();
  const { dispute, source, today } = scene;
  const [caseId] = useState(() => dispute?.id ?? newId());

  const isDateMeant = ({ disputeDate }) =>
    disputeDate <= today ||
    disputeDate === dispute?.disputeDate ||
    dialog.confirm('Save anyway', {
      title: 'Is the dispute date right?',
      message: `${fullDay(disputeDate)} is in the future. It should be the day that the dispute was opened.`,
      cancelLabel: 'Change it',
    });

  const hasComeBack = ({ dueDate }) =>
    (params.cameBack && dispute.status === 'submitted') ||
    (mayHaveComeBack(dispute, dueDate, today) &&
      dialog.confirm('Yes, I must answer again', {
        title: 'Did this case come back?',
        message: 'It then shows in the list with its new deadline.',
        cancelLabel: 'No, I am correcting the date',
      }));

  async function store(values) {
    if (dispute) return ((await hasComeBack(values)) ? answerAgain : editCase)(caseId, values);
    return source ? copyCase(caseId, source.id, values) : createCase(caseId, values);
  }

  return async function save() {
    const { values, refuse, release } = editor;
    if (!values) return refuse();
    if (!(await isDateMeant(values))) return undefined;
    await store(values);
    release();
    if (dispute || params.returnsAfterSave) return navigation.goBack();
    // A copy takes its source's place, so that Back leads to the list.
    return source ? navigation.popTo(ROUTES.case, { caseId }) : navigation.replace(ROUTES.case, { caseId });
  };
}
