import KeyRound from 'lucide-react-native/icons/key-round';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import StackHeader from '../../components/StackHeader';
import { useCurrentUser } from '../../hooks/useUsers';
import type { ScreenProps } from '../../navigation/types';
import UnsentChangeBanner from '../settings/UnsentChangeBanner';
import MemberCard from '../team/MemberCard';

export default function AccountScreen({ navigation }: ScreenProps<'Account'>) {
  const user = useCurrentUser();
  return (
    <Screen header={<StackHeader title="Mon compte" />}>
      <MemberCard member={user} />
      <UnsentChangeBanner table="users" rowId={user.id} />
      <RowGroup>
        <ListRow
          icon={Pencil}
          title="Changer de nom"
          onPress={() => navigation.navigate('DisplayNameForm')}
        />
        <ListRow
          icon={KeyRound}
          tone="warning"
          title="Changer de mot de passe"
          onPress={() => navigation.navigate('PasswordForm')}
        />
      </RowGroup>
      <RowGroup>
        <ListRow
          icon={Trash}
          tone="danger"
          title="Supprimer mon compte"
          onPress={() => navigation.navigate('AccountDeletion')}
        />
      </RowGroup>
    </Screen>
  );
}
