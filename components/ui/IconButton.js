import Icon from './Icon';
import Touch from './Touch';

export default function IconButton({ icon, color, ...props }) {
  return (
    <Touch style={{ alignItems: 'center' }} {...props}>
      <Icon name={icon} size={24} color={color} />
    </Touch>
  );
}
