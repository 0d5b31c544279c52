import { View } from 'react-native';
import RowGroup from './RowGroup';

const LINE_WIDTH_CLASSES = ['w-3/5', 'w-2/5', 'w-1/2', 'w-2/3'];

export default function Skeleton() {
  return (
    <View accessible role="progressbar" aria-label="Chargement">
      <RowGroup>
        {LINE_WIDTH_CLASSES.map(widthClass => (
          <View key={widthClass} className="flex-row items-center gap-3 py-3">
            <View className="h-11 w-11 rounded-input bg-subtle" />
            <View className="flex-1 gap-2">
              <View className={`h-3.5 rounded-full bg-subtle ${widthClass}`} />
              <View className="h-3 w-1/3 rounded-full bg-subtle" />
            </View>
          </View>
        ))}
      </RowGroup>
    </View>
  );
}
