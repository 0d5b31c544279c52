import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Banner from './Banner';

export default function ErrorBanner({ message }: { message: string | null | undefined }) {
  return message ? <Banner tone="danger" icon={TriangleAlert} message={message} /> : null;
}
