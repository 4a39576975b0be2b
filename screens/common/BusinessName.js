import { LiveText } from '../../components/ui';
import { useActions, useSettings } from '../../context/WorkbenchContext';
import { settingsRecord } from '../../records/settings';

export default function BusinessName() {
  const { businessName } = useSettings();
  const { updateSettings } = useActions();
  return (
    <LiveText
      label="Business name"
      hint="Printed at the top of every packet."
      limit={settingsRecord.limits.businessName}
      value={businessName}
      onCommit={(name) => updateSettings({ businessName: name })}
    />
  );
}
