import CloudOff from 'lucide-react-native/icons/cloud-off';
import Banner from '../../components/Banner';
import type { DisplayedItem } from '../../services/selectors/cleaningResults';

export default function UnconfirmedNotice({ items }: { items: DisplayedItem[] }) {
  return items.some(item => item.isUnconfirmed) ? (
    <Banner
      tone="info"
      icon={CloudOff}
      title="Ce téléphone n’est pas à jour."
      message="Les tâches à confirmer ont peut-être été faites par vos collègues."
    />
  ) : null;
}
