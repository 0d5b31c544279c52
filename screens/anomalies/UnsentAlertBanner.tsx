import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useEffect, useState } from 'react';
import Banner from '../../components/Banner';
import { useDevice } from '../../hooks/useServices';
import { useSyncState } from '../../hooks/useSyncStatus';
import { useIsManager } from '../../hooks/useUsers';
import type { Anomaly } from '../../services/api/types';
import { isUnsentAnomaly } from '../../services/selectors/anomalies';

/** A working connection sends the alert sooner, so the banner does not flash after each save. */
const DISPLAY_DELAY_MS = 3000;

/** Tells staff to warn the manager in person for as long as the server has not received anomaly. */
export default function UnsentAlertBanner({ anomaly }: { anomaly: Anomaly }) {
  const { clock } = useDevice();
  const isManager = useIsManager();
  const isOnline = useSyncState(state => state.isOnline);
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);
  useEffect(() => clock.startTimer(() => setHasDelayElapsed(true), DISPLAY_DELAY_MS), [clock]);

  if (isManager || !isUnsentAnomaly(anomaly) || (isOnline && !hasDelayElapsed)) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={CloudOff}
      title="Alerte non envoyée."
      message="Prévenez votre responsable de vive voix."
    />
  );
}
