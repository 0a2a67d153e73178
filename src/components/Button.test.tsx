import { render, screen } from '@testing-library/react-native';

import { Button } from './Button';

it('has no view with flexGrow, which a phone would stretch to the height of the screen', () => {
  render(<Button label="Forgot?" onPress={jest.fn()} />);

  for (const view of screen.UNSAFE_getAllByType('View')) {
    expect(view).not.toHaveStyle({ flexGrow: 1 });
  }
});
