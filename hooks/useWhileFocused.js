import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useStore } from '../context/WorkbenchContext';

/**
 * Like useRead, but holds its last value while another screen is on top, so that an edit to one case
 * does not sort a thousand behind it. `select` must be defined outside the component.
 */
export function useWhileFocused(select) {
  const { subscribe, read } = useStore();
  const [value, setValue] = useState(() => select(read));
  useFocusEffect(
    useCallback(() => {
      const refresh = () => setValue(select(read));
      refresh();
      return subscribe(refresh);
    }, [subscribe, read, select]),
  );
  return value;
}
