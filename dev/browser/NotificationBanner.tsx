import BrandMark from '../../components/BrandMark';

interface NotificationBannerProps {
  title: string;
  body: string;
  onPress: () => void;
}

export default function NotificationBanner({ title, body, onPress }: NotificationBannerProps) {
  return (
    <div role="status" aria-label="Notification">
      <button onClick={onPress}>
        <BrandMark size={38} />
        <span>
          <strong>{title}</strong> {body}
        </span>
      </button>
    </div>
  );
}
