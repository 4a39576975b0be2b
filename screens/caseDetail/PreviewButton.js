import { Button } from '../../components/ui';
import { ROUTES } from '../../constants/routes';
import WhileIdle from '../common/WhileIdle';

export default function PreviewButton({ caseId, navigation }) {
  return (
    <WhileIdle>
      <Button
        look="main"
        icon="description"
        label="Preview packet"
        onPress={() => navigation.navigate(ROUTES.packet, { caseId })}
      />
    </WhileIdle>
  );
}
