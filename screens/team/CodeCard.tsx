import { View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';

interface CodeCardProps {
  label: string;
  code: string;
  caption: string;
}

/** Shows a code large enough to be copied from across a counter. Screen readers spell it out. */
export default function CodeCard({ label, code, caption }: CodeCardProps) {
  return (
    <Card variant="hero">
      <View className="items-center gap-1">
        <AppText variant="label" color="primary-soft">
          {label}
        </AppText>
        <AppText
          selectable
          aria-label={[...code].join(' ')}
          variant="figureLarge"
          font="bold"
          color="accent"
          isScaleLimited
          className="text-center tracking-[3px]"
        >
          {code}
        </AppText>
        <AppText variant="caption" color="primary-soft" className="text-center">
          {caption}
        </AppText>
      </View>
    </Card>
  );
}
