import { settingsRecord } from '../records/settings';
import { withDefaultCurrency } from '../services/cases/rates';

export const createSettingsActions = ({ records, read, settingsChange }) => ({
  updateSettings: (changes) =>
    records.put([settingsChange({ ...read.settings(), ...settingsRecord.allow(changes) })]),
  setDefaultCurrency: (currency) =>
    records.put([settingsChange(withDefaultCurrency(read.settings(), currency))]),
});
