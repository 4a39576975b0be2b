import { useState } from 'react';

import FormPanel from '../../components/upload/FormPanel';
import SourceNote from '../../components/upload/SourceNote';
import StepRow from '../../components/upload/StepRow';
import { Banner, Button, Choice, PageBody, Panel } from '../../components/ui';
import { useActions, useSettings, useToday } from '../../context/WorkbenchContext';
import { useAttempt } from '../../hooks/useAttempt';
import { slotsOf } from '../../services/upload/slots';
import { stepsOf } from '../../services/upload/steps';
import { isBySlot, withBySlot, withTick } from '../../services/upload/ticks';
import { explain, Problem } from '../../utils/problem';
import WhileIdle from '../common/WhileIdle';
import Finish from './Finish';
import { useCutFiles } from './useCutFiles';

const WAYS = { whole: 'One PDF', slots: 'Separate files' };

/** The steps of a form, for a packet that is ready. */
export default function FormSteps({ form, dossier, onFinished }) {
  const { dispute, packets } = dossier;
  const ticks = dispute.uploadTicks;
  const packet = packets.at(-1);
  const { copyText, editCase, shareFormFile, sharePacket } = useActions();
  const [attempt] = useAttempt();
  const slots = slotsOf(dossier);
  const way = slots.length > 0 && isBySlot(ticks) ? 'slots' : 'whole';
  const [copied, setCopied] = useState(null);

  const takesPictures = form.boxes.some(({ gives }) => gives === 'pictures');
  const cut = takesPictures ? 'pictures' : way === 'slots' ? slots : null;
  const { files, error, retry } = useCutFiles(packet, cut);
  const steps = stepsOf(form, dossier, {
    businessName: useSettings().businessName,
    today: useToday(),
    cutFiles: cut ? (files ?? []) : undefined,
  });
  const isDone = ({ tick }) => ticks.includes(tick);
  const keep = (uploadTicks) => editCase(dispute.id, { uploadTicks });
  const tick = (step, isTicked) => keep(withTick(ticks, step, isTicked));

  async function handOut(step) {
    if (step.file) await (cut ? shareFormFile(step.file) : sharePacket(packet, 'upload'));
    else if (await copyText(step.text)) setCopied(step.tick);
    else
      throw new Problem('The text could not be copied. Allow this page to use the clipboard, and try again.');
    tick(step, true);
  }

  const done = steps.filter(isDone).length;
  // Files that are still to be made count as a step.
  const total = steps.length + (cut && !files ? 1 : 0);
  return (
    <PageBody
      footer={
        <WhileIdle>
          <Finish form={form} dispute={dispute} left={total - done} onFinished={onFinished} />
        </WhileIdle>
      }
    >
      <FormPanel form={form} done={done} total={total} />
      {slots.length > 0 && (
        <Choice
          label="Send the evidence as"
          options={WAYS}
          value={way}
          onChange={(next) => keep(withBySlot(ticks, next === 'slots'))}
        />
      )}
      {error && (
        <Banner alert tone="bad" title="The files are not ready" text={explain(error)}>
          <Button look="link" label="Try again" onPress={retry} />
        </Banner>
      )}
      <Panel rows>
        {steps.map((step) => (
          <StepRow
            key={step.key}
            step={step}
            isDone={isDone(step)}
            isCopied={copied === step.tick}
            onTick={(isTicked) => tick(step, isTicked)}
            onHandOut={() => attempt(() => handOut(step))}
          />
        ))}
      </Panel>
      <SourceNote form={form} steps={steps} />
    </PageBody>
  );
}
