import { StyleSheet } from 'react-native';

import { colors } from '../../theme/colors';
import { Copy, Grow, Icon, Panel, Touch } from '../ui';

export default function PlanOption({
  plan: { name, price, period, trialEligible, trialDays },
  isChosen,
  onPress,
}) {
  const terms = trialEligible
    ? `${trialDays}-day free trial, then ${price} a ${period}`
    : `${price} a ${period}`;
  return (
    <Touch role="radio" label={`${name}, ${terms}`} aria-checked={isChosen} onPress={onPress}>
      <Panel style={[styles.plan, isChosen && styles.chosen]}>
        <Icon
          name={isChosen ? 'radio-button-checked' : 'radio-button-unchecked'}
          size={24}
          color={isChosen ? 'selected' : 'outline'}
        />
        <Grow>
          <Copy variant="heading">{name}</Copy>
          <Copy variant="detail" color="inkSoft">
            {terms}
          </Copy>
        </Grow>
      </Panel>
    </Touch>
  );
}

const styles = StyleSheet.create({
  plan: { flexDirection: 'row', alignItems: 'center', borderWidth: 2 },
  chosen: { borderColor: colors.selected },
});
