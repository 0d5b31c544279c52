import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import type { ColorName } from '../../theme/tokens';

interface IconCaptionProps {
  icon: LucideIcon;
  iconColor?: ColorName;
  text: string;
}

export default function IconCaption({ icon, iconColor = 'muted', text }: IconCaptionProps) {
  return (
    <View className="flex-row items-center gap-1">
      <Icon icon={icon} color={iconColor} size={14} />
      <AppText variant="caption" color="muted" className="shrink">
        {text}
      </AppText>
    </View>
  );
}
