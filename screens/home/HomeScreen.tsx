import Screen from '../../components/Screen';
import TabHeader from '../../components/TabHeader';
import { useEstablishment } from '../../hooks/useEstablishment';
import { usePullToRefresh } from '../../hooks/useSyncStatus';
import SyncBadge from './SyncBadge';

export default function HomeScreen() {
  return (
    <Screen
      refresh={usePullToRefresh()}
      header={
        <TabHeader overline={useEstablishment().name} title="Accueil" trailing={<SyncBadge />} />
      }
    >
      {null}
    </Screen>
  );
}
