import { useNavigation } from '@react-navigation/native';

import SizeLine from '../../components/packet/SizeLine';
import { Button, Cells } from '../../components/ui';
import { ROUTES } from '../../constants/routes';
import { useActions } from '../../context/WorkbenchContext';
import { useAttempt } from '../../hooks/useAttempt';
import { standingOf } from '../../services/packet/plan';
import WhileIdle from '../common/WhileIdle';

/** The foot of Packet preview: Generate until there is a current packet, and then the ways to send it. */
export default function NextStep({ plan, forecast, generateButton }) {
  const navigation = useNavigation();
  const { sharePacket } = useActions();
  const [attempt] = useAttempt();
  const { made, limit } = plan;
  const isReady = made && standingOf(made, plan) === 'ready';
  const lookIf = (isMain) => (isReady && isMain ? 'main' : 'outline');
  return (
    <WhileIdle>
      {made ? (
        <Cells>
          <Button
            look={lookIf(limit.takesPictures)}
            label="Upload steps"
            onPress={() => navigation.navigate(ROUTES.uploadSteps, { caseId: made.caseId })}
          />
          <Button
            look={lookIf(!limit.takesPictures)}
            icon="ios-share"
            label="Share upload copy"
            onPress={() => attempt(() => sharePacket(made, 'upload'))}
          />
        </Cells>
      ) : (
        <>
          {forecast && <SizeLine forecast={forecast} />}
          {generateButton}
        </>
      )}
    </WhileIdle>
  );
}
