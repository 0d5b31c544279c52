import clsx from 'clsx';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import type { Role } from '../../domain/enums';
import type { User } from '../../services/api/types';
import { tones, type Tone } from '../../theme/tones';

const ROLE_TONES: Record<Role, Tone> = { manager: 'warning', staff: 'primary' };

interface MemberAvatarProps {
  member: User;
  isLarge?: boolean;
}

export default function MemberAvatar({ member, isLarge }: MemberAvatarProps) {
  const { color, backgroundClass } = tones[member.active ? ROLE_TONES[member.role] : 'neutral'];
  const [initial] = [...member.displayName.toUpperCase()];
  return (
    <View
      aria-hidden
      className={clsx(
        'items-center justify-center rounded-full',
        backgroundClass,
        isLarge ? 'h-16 w-16' : 'h-11 w-11',
      )}
    >
      <AppText variant={isLarge ? 'title' : 'heading'} color={color} isScaleLimited>
        {initial}
      </AppText>
    </View>
  );
}
