import Screen from '../../components/Screen';
import TabHeader from '../../components/TabHeader';
import { useEstablishment } from '../../hooks/useEstablishment';
import { usePullToRefresh } from '../../hooks/useSyncStatus';

export default function TemperaturesScreen() {
  return (
    <Screen
      refresh={usePullToRefresh()}
      header={<TabHeader overline={useEstablishment().name} title="Températures" />}
    >
      {null}
    </Screen>
  );
}
