import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { useDialog } from '../components/ui';
import { useStore } from '../context/WorkbenchContext';
import { ROUTES } from '../constants/routes';
import { explain } from '../utils/problem';

/**
 * Runs an action for a button: one at a time, with any failure shown. If the free plan blocks it,
 * the Paywall opens and the action runs again after a purchase.
 */
export function useAttempt() {
  const navigation = useNavigation();
  const { read, actions } = useStore();
  const dialog = useDialog();
  const isRunning = useRef(false);
  const [isBusy, setBusy] = useState(false);

  const visitPaywall = (reason) =>
    new Promise((resolve) => {
      const stop = navigation.addListener('focus', () => {
        stop();
        resolve();
      });
      navigation.navigate(ROUTES.paywall, { reason });
    });

  async function run(action) {
    try {
      await action();
    } catch (error) {
      if (error?.code === 'needs_pro') {
        await visitPaywall(error.message);
        if (read.isPro()) await run(action);
      } else if (error?.code === 'camera_denied') {
        const message =
          'Allow the camera in your phone’s settings to scan paper. Choose image and Open file work without it.';
        if (await dialog.confirm('Open settings', { title: 'Camera access is off', message }))
          await run(actions.openSystemSettings);
      } else if (error?.code !== 'cancelled') {
        await dialog.tell({ title: 'That did not work', message: explain(error) });
      }
    }
  }

  async function attempt(action) {
    if (isRunning.current) return;
    isRunning.current = true;
    setBusy(true);
    await run(action);
    isRunning.current = false;
    setBusy(false);
  }

  return [attempt, isBusy];
}
