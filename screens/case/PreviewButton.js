import { Button } from '../../components/ui';
import { ROUTES } from '../../navigation/routes';
import WhileIdle from '../parts/WhileIdle';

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
