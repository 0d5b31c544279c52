import Bell from 'lucide-react-native/icons/bell';
import Refrigerator from 'lucide-react-native/icons/refrigerator';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import StackHeader from '../../components/StackHeader';
import type { ScreenProps } from '../../navigation/types';

export default function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  return (
    <Screen header={<StackHeader title="Réglages" />}>
      <RowGroup>
        <ListRow
          icon={Refrigerator}
          tone="info"
          title="Équipements"
          subtitle="Frigos, congélateurs, friteuses"
          onPress={() => navigation.navigate('EquipmentList')}
        />
        <ListRow
          icon={Bell}
          tone="warning"
          title="Notifications"
          subtitle="Alertes et rappels"
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      </RowGroup>
    </Screen>
  );
}
