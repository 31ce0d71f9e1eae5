import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import { act } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { renderScreen } from '@test/renderScreen';
import { showToast } from '@/store/toast';
import { FieldError } from './FieldError';

const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');

beforeEach(() => {
  announce.mockClear();
});

describe('screen reader announcements', () => {
  it('announces a field error', () => {
    renderScreen(() => <FieldError message="Confira o número." />);

    expect(announce).toHaveBeenCalledWith('Confira o número.');
  });

  it('announces a toast', () => {
    renderScreen(() => null);

    act(() => showToast('Perfil salvo.'));

    expect(announce).toHaveBeenCalledWith('Perfil salvo.');
  });

  it('announces nothing without a message', () => {
    renderScreen(() => <FieldError message={undefined} />);

    expect(announce).not.toHaveBeenCalled();
  });
});
