import Flame from 'lucide-react-native/icons/flame';
import Banner from '../../components/Banner';
import { formatThreshold } from '../../domain/frenchFormat';
import { isOilOverheated } from '../../domain/oil';
import type { OilLog } from '../../services/api/types';

/** Renders nothing unless tempC exceeds maxC. */
export default function OverheatBanner({ tempC, maxC }: Pick<OilLog, 'tempC' | 'maxC'>) {
  if (maxC === null || !isOilOverheated({ tempC, maxC })) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={Flame}
      title="Bain trop chaud."
      message={`Au-delà de ${formatThreshold(maxC)}, l’huile se dégrade plus vite.`}
    />
  );
}
