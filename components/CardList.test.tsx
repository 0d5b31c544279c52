import { render, screen } from '@testing-library/react-native';
import AppText from './AppText';
import CardList from './CardList';

function buildList(names) {
  return (
    <CardList
      hasFooter
      items={names}
      getKey={name => name}
      renderRow={name => <AppText>{name}</AppText>}
    />
  );
}

function findLayoutHandler(element) {
  return element.props.onLayout ?? findLayoutHandler(element.parent);
}

// FlashList throws here without its file in patches/.
it('ignores a layout event that arrives after its row is removed', () => {
  render(buildList(['Beurre', 'Crème']));
  const handleLayout = findLayoutHandler(screen.getByText('Crème'));

  screen.rerender(buildList(['Beurre']));

  expect(() => handleLayout({ nativeEvent: { layout: { width: 390, height: 66 } } })).not.toThrow();
});
