import chunk from 'lodash/chunk';
import { Children, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { layout } from '../theme/tokens';

interface GridProps {
  phoneColumnCount: number;
  tabletColumnCount: number;
  children: ReactNode;
}

/** Lays children out in equal columns. Give a child the class `grow` to fill its row's height. */
export default function Grid({ phoneColumnCount, tabletColumnCount, children }: GridProps) {
  const columnCount =
    useWindowDimensions().width >= layout.tabletMinWidth ? tabletColumnCount : phoneColumnCount;
  return (
    <View className="gap-3">
      {chunk(Children.toArray(children), columnCount).map((cells, rowIndex) => (
        <View key={rowIndex} className="flex-row gap-3">
          {Array.from({ length: columnCount }, (_, columnIndex) => (
            <View key={columnIndex} className="flex-1">
              {cells[columnIndex]}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
