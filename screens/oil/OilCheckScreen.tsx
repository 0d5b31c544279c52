import type { ScreenProps } from '../../navigation/types';
import OilCheckForm from './OilCheckForm';

export default function OilCheckScreen({ route }: ScreenProps<'OilCheck'>) {
  return <OilCheckForm fryerId={route.params.fryerId} />;
}
