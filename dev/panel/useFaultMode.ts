import NetInfo from '@react-native-community/netinfo';
import axios from 'axios';
import { useEffect, useState } from 'react';

import { reportError } from '@/lib/reportError';

import { FAULT_MODE_PATH, type FaultMode } from '../faultModes';

/** The proxy holds the mode, so it outlasts a reload and applies to every connected device. */
export function useFaultMode(apiUrl: string) {
  const [mode, setMode] = useState<FaultMode>('none');
  const [hasFailed, setHasFailed] = useState(false);
  const url = apiUrl + FAULT_MODE_PATH;

  useEffect(() => {
    axios.get<{ mode: FaultMode }>(url).then(
      ({ data }) => setMode(data.mode),
      (error: unknown) => reportError('Reading the fault mode', error),
    );
  }, [url]);

  async function changeMode(nextMode: FaultMode) {
    try {
      await axios.put(url, { mode: nextMode });
      setMode(nextMode);
      setHasFailed(false);
      // Probes at once, as a real change of network would.
      await NetInfo.refresh();
    } catch (error) {
      reportError('Setting the fault mode', error);
      setHasFailed(true);
    }
  }

  return { mode, hasFailed, changeMode };
}
