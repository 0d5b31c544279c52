import Lock from 'lucide-react-native/icons/lock';
import Banner from '../../components/Banner';

export default function ReadOnlyBanner() {
  return (
    <Banner
      tone="neutral"
      icon={Lock}
      title="Lecture seule."
      message="Seul un responsable peut modifier ces réglages."
    />
  );
}
