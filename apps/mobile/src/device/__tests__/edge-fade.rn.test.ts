import { render, screen } from '@testing-library/react-native';
import { createElement } from 'react';
import { Text } from 'react-native';
import { Stop } from 'react-native-svg';
import { describe, expect, it, vi } from 'vitest';
import { EdgeFade } from '../edge-fade';

// Like the library, this renders the mask as the first child of its native view.
vi.mock('@react-native-masked-view/masked-view', () => ({
  default: ({ maskElement, children }) => createElement('RNCMaskedView', {}, maskElement, children),
}));

describe('EdgeFade', () => {
  it('shows its children through a mask that is transparent at both outer edges', () => {
    render(createElement(EdgeFade, { fadeWidth: 16 }, createElement(Text, {}, 'Room rules')));
    expect(screen.getByText('Room rules')).toBeOnTheScreen();
    const opacities = screen.UNSAFE_getAllByType(Stop).map(stop => stop.props.stopOpacity);
    expect(opacities).toEqual([0, 1, 1, 0]);
  });
});
