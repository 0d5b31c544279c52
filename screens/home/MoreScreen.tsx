import FileText from 'lucide-react-native/icons/file-text';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import Settings from 'lucide-react-native/icons/settings';
import Store from 'lucide-react-native/icons/store';
import Tag from 'lucide-react-native/icons/tag';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Truck from 'lucide-react-native/icons/truck';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import TabHeader from '../../components/TabHeader';
import { useEstablishment } from '../../hooks/useEstablishment';
import { useIsManager } from '../../hooks/useUsers';
import type { TabScreenProps } from '../../navigation/types';
import SummaryRow from './SummaryRow';

export default function MoreScreen({ navigation }: TabScreenProps<'More'>) {
  const establishment = useEstablishment();
  const isManager = useIsManager();
  return (
    <Screen isWide header={<TabHeader overline={establishment.name} title="Plus" />}>
      <RowGroup>
        <ListRow
          icon={Truck}
          title="Réceptions"
          subtitle="Contrôle des livraisons"
          onPress={() => navigation.navigate('ReceptionList')}
        />
        <ListRow
          icon={Store}
          tone="warning"
          title="Fournisseurs"
          subtitle="Contacts et taux de refus"
          onPress={() => navigation.navigate('SupplierList')}
        />
        <ListRow
          icon={Tag}
          tone="success"
          title="Étiquettes"
          subtitle="Photos, lots et DLC"
          onPress={() => navigation.navigate('LabelList')}
        />
      </RowGroup>
      <RowGroup>
        <ListRow
          icon={TriangleAlert}
          tone="danger"
          title="Anomalies"
          subtitle="Actions correctives et clôtures"
          onPress={() => navigation.navigate('AnomalyList')}
        />
        <ListRow
          icon={FileText}
          tone="info"
          title="Rapports"
          subtitle="PDF et CSV, même hors ligne"
          onPress={() => navigation.navigate('Reports')}
        />
        {isManager && <SummaryRow />}
        {isManager && (
          <ListRow
            icon={History}
            tone="neutral"
            title="Journal des modifications"
            subtitle="Corrections et suppressions"
            onPress={() => navigation.navigate('AuditLog')}
          />
        )}
      </RowGroup>
      <RowGroup>
        <ListRow
          icon={Settings}
          tone="neutral"
          title="Réglages"
          subtitle="Établissement, équipe et compte"
          onPress={() => navigation.navigate('Settings')}
        />
      </RowGroup>
    </Screen>
  );
}
