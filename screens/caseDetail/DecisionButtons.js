import { Button, Cells, FooterNote, useLeaveGuard } from '../../components/ui';
import { useActions } from '../../context/WorkbenchContext';
import { useAttempt } from '../../hooks/useAttempt';
import { awaitsResponse, isUndecided } from '../../services/cases/status';
import PreviewButton from './PreviewButton';

/** The main button is the move that the card leans to. */
export default function DecisionButtons({ dispute, leansToAccept, navigation, showPane }) {
  const { moveCase } = useActions();
  const { hasUnsaved } = useLeaveGuard();
  const [attempt] = useAttempt();
  const leadsWithAccept = leansToAccept && isUndecided(dispute);

  const recording = (status, isMain) => ({
    look: isMain ? 'main' : 'outline',
    disabled: hasUnsaved,
    onPress: () =>
      attempt(async () => {
        moveCase(dispute.id, status);
        if (status === 'fighting') await showPane('checklist');
      }),
  });

  return (
    <>
      <FooterNote isProblem={hasUnsaved}>
        {hasUnsaved
          ? 'The figures leave out the field marked in red.'
          : 'An estimate, not legal advice or a guarantee.'}
      </FooterNote>
      {awaitsResponse(dispute) && (
        <Cells>
          <Button label="Accept" {...recording('accepted', leadsWithAccept)} />
          {isUndecided(dispute) ? (
            <Button label="Fight this dispute" {...recording('fighting', !leadsWithAccept)} />
          ) : (
            <PreviewButton caseId={dispute.id} navigation={navigation} />
          )}
        </Cells>
      )}
    </>
  );
}
