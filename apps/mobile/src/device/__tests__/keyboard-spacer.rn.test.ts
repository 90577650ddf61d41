import { render, screen } from '@testing-library/react-native';
import { createElement } from 'react';
import { describe, expect, it, vi } from 'vitest';
import { KeyboardSpacer } from '../keyboard-spacer';

vi.mock('react-native-keyboard-controller', () => ({
  KeyboardAvoidingView: 'KeyboardAvoidingView',
}));
vi.mock('react-native-safe-area-context', () => ({ useSafeAreaInsets: () => ({ bottom: 34 }) }));

describe('KeyboardSpacer', () => {
  it('leaves no gap for the home indicator above the keyboard', () => {
    render(createElement(KeyboardSpacer));
    expect(screen.root.props).toMatchObject({ behavior: 'padding', keyboardVerticalOffset: -34 });
  });
});
