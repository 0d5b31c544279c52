import type { ScreenProps } from '../../navigation/types';
import OilChangeForm from './OilChangeForm';

export default function OilChangeScreen({ route }: ScreenProps<'OilChange'>) {
  return <OilChangeForm fryerId={route.params.fryerId} />;
}
