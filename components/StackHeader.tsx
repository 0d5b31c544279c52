import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import AppText from './AppText';
import IconButton from './IconButton';

interface StackHeaderProps {
  title: string;
  subtitle?: string;
  /** Shows « Fermer » in place of « Retour ». */
  isForm?: boolean;
  trailing?: ReactNode;
}

function StackHeader({ title, subtitle, isForm, trailing }: StackHeaderProps) {
  const navigation = useNavigation();
  return (
    <View className="flex-row items-center gap-3">
      <IconButton
        icon={isForm ? X : ChevronLeft}
        label={isForm ? 'Fermer' : 'Retour'}
        onPress={navigation.goBack}
      />
      <View className="flex-1">
        <AppText role="heading" variant="heading" numberOfLines={2} isScaleLimited>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="muted" numberOfLines={2} isScaleLimited>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}

export default memo(StackHeader);
