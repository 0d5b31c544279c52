import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import DetailRow from '../../components/DetailRow';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import { showToast } from '../../components/ToastHost';
import { useDevice } from '../../hooks/useServices';
import { listContactLinks } from '../../utils/contactLinks';

const LINK_ROWS = {
  phone: { title: 'Appeler', icon: Phone, tone: 'success' },
  email: { title: 'Écrire', icon: Mail, tone: 'info' },
} as const;

export default function SupplierContact({ contact }: { contact: string }) {
  const device = useDevice();

  function openLink(url: string): void {
    device.openUrl(url).catch(() =>
      showToast('Aucune application de cet appareil ne peut ouvrir ce contact.', {
        isError: true,
      }),
    );
  }

  return (
    <RowGroup>
      <DetailRow label="Contact" value={contact} />
      {listContactLinks(contact).map(({ kind, text, url }) => (
        <ListRow key={text} {...LINK_ROWS[kind]} subtitle={text} onPress={() => openLink(url)} />
      ))}
    </RowGroup>
  );
}
