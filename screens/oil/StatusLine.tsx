import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import type { ColorName } from '../../theme/tokens';

export interface StatusLineProps {
  icon: LucideIcon;
  color: ColorName;
  text: string;
}

export default function StatusLine({ icon, color, text }: StatusLineProps) {
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon icon={icon} color={color} size={16} />
      <AppText variant="caption" font="semibold" color={color} className="shrink">
        {text}
      </AppText>
    </View>
  );
}
