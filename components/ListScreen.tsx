import CardList, { type CardListProps } from './CardList';
import ScreenFrame, { type ScreenFrameProps } from './ScreenFrame';

type ListScreenProps<Item> = Omit<CardListProps<Item>, 'hasFooter'> &
  Pick<ScreenFrameProps, 'header' | 'footer'>;

/** A screen whose content is a CardList. */
export default function ListScreen<Item>({ header, footer, ...listProps }: ListScreenProps<Item>) {
  return (
    <ScreenFrame header={header} footer={footer} isWide={listProps.isWide}>
      <CardList {...listProps} hasFooter={Boolean(footer)} />
    </ScreenFrame>
  );
}
