import { useNavigation } from '@react-navigation/native';
import Droplet from 'lucide-react-native/icons/droplet';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import { useFryerState } from '../../hooks/oil/useFryers';

/** Offers the oil change from an anomaly. It renders nothing unless the fryer is « À changer ». */
export default function OilChangeBanner({ fryerId }: { fryerId: string }) {
  const navigation = useNavigation();
  if (useFryerState(fryerId)?.status !== 'change_required') {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={Droplet}
      title="L’huile n’a pas été changée."
      message="Son changement vaudra action corrective."
    >
      <Button
        isCompact
        variant="secondary"
        icon={RefreshCw}
        label="Changer l’huile"
        onPress={() => navigation.navigate('OilChange', { fryerId })}
      />
    </Banner>
  );
}
