import Camera from 'lucide-react-native/icons/camera';
import Tag from 'lucide-react-native/icons/tag';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import StackHeader from '../../components/StackHeader';
import type { ScreenProps } from '../../navigation/types';
import SearchScreen from './SearchScreen';

export default function LabelListScreen({ navigation }: ScreenProps<'LabelList'>) {
  return (
    <SearchScreen
      table="labelPhotos"
      searchPlaceholder="Produit, lot ou date"
      header={<StackHeader title="Étiquettes" subtitle="Traçabilité des produits" />}
      footer={
        <Button
          label="Nouvelle étiquette"
          icon={Camera}
          onPress={() => navigation.navigate('LabelForm')}
        />
      }
      firstUseState={
        <EmptyState
          icon={Tag}
          tone="success"
          title="Ajoutez votre première étiquette"
          message="Une photo, un produit, une DLC : en cas de rappel, vous retrouvez le lot en quelques secondes."
        />
      }
    />
  );
}
