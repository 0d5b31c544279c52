import { useNavigation } from '@react-navigation/native';
import FolderCheck from 'lucide-react-native/icons/folder-check';
import ListRow from '../../components/ListRow';

export default function InspectionFileRow() {
  const navigation = useNavigation();
  return (
    <ListRow
      icon={FolderCheck}
      title="Dossier d’inspection"
      subtitle="Tous les registres en un PDF"
      onPress={() => navigation.navigate('InspectionFile')}
    />
  );
}
