import { Banner } from '../ui';

const NOTES = {
  spends_free:
    'This uses your one free packet. You can regenerate this case as often as you like; other cases will need Pro.',
  needs_pro:
    'Your free packet was used on another case, so this case’s PDF needs Pro. Everything else here is free.',
};

export default function FreePacketNote({ access }) {
  return NOTES[access] ? <Banner icon="workspace-premium" text={NOTES[access]} /> : null;
}
