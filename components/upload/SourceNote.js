import { spelledDay } from '../../utils/dates';
import { Copy } from '../ui';

/** How far the steps can be trusted. */
export default function SourceNote({ form: { name, asOf }, steps }) {
  const lines = [
    steps.some(({ isVerified }) => !isVerified) &&
      `* This label is unconfirmed, so ${name} may word it differently.`,
    name
      ? `These steps follow what was published about ${name}’s form by ${spelledDay(asOf)}. Skip a box that you do not see.`
      : 'These are general steps, since the app does not know this processor’s form.',
  ];
  return (
    <Copy variant="caption" color="inkSoft">
      {lines.filter(Boolean).join('\n')}
    </Copy>
  );
}
