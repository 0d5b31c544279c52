import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ListRow from '../../components/ListRow';

export default function SummaryRow() {
  const navigation = useNavigation();
  return (
    <ListRow
      icon={ChartColumn}
      title="Bilan"
      subtitle="Votre cuisine sur 7 et 30 jours"
      onPress={() => navigation.navigate('Summary')}
    />
  );
}
