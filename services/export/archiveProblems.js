import { Problem } from '../../utils/problem';

export const foreign = () =>
  new Problem('That is not an export from this app. Choose the .zip file that Export all data made.');

export const cutShort = () =>
  new Problem('That archive is cut short or damaged. Copy or download it again.', 'damaged');

export const isDamage = (error) => error?.code === 'damaged';

export const partMissing = () =>
  new Problem('Some of that export is missing. If it came as several archives, choose them all together.');
