import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Card from './Card';

/** A card that draws a divider between its children. Long lists use ListScreen. */
export default function RowGroup({ children }: { children: ReactNode }) {
  return (
    <Card variant="rows">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <View key={child.key} className={index > 0 ? 'border-t border-border' : undefined}>
            {child}
          </View>
        ))}
    </Card>
  );
}
