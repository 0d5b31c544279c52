import { View } from 'react-native';
import AppText from '../../components/AppText';
import BrandMark from '../../components/BrandMark';

export default function BrandHeader({ isCompact }: { isCompact: boolean }) {
  if (isCompact) {
    return (
      <View className="grow flex-row items-center justify-center gap-3 pt-2">
        <BrandMark size={44} />
        <AppText role="heading" variant="title" isScaleLimited>
          Impec
        </AppText>
      </View>
    );
  }
  return (
    <View className="grow items-center justify-center gap-1 py-2">
      <BrandMark size={72} />
      <AppText role="heading" variant="figureLarge" className="mt-3">
        Impec
      </AppText>
      <AppText color="muted" className="text-center">
        Vos contrôles HACCP en quelques secondes, même sans réseau.
      </AppText>
    </View>
  );
}
