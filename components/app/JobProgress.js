import { Button, Copy, Grow, Line, Meter, Stack, useAnnouncement } from '../ui';

export default function JobProgress({ job, onCancel }) {
  useAnnouncement(job.label);
  return (
    <Line gap="lg">
      <Grow>
        <Stack gap="sm">
          <Copy variant="item" role="status">
            {job.label}…
          </Copy>
          <Meter label={job.label} fraction={job.fraction} color="mark" />
        </Stack>
      </Grow>
      <Button look="small" label="Cancel" onPress={onCancel} />
    </Line>
  );
}
