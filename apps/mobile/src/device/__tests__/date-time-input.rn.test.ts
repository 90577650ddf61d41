import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { DateTimeInput } from '../date-time-input';

vi.mock('@react-native-community/datetimepicker', () => ({
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: vi.fn() },
}));

const INITIAL_VALUE = { year: 2030, month: 1, day: 15, hour: 23, minute: 59 };
const onChange = vi.fn();

function getOpenDialog() {
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

function renderInput(platform) {
  vi.spyOn(Platform, 'OS', 'get').mockReturnValue(platform);
  render(createElement(DateTimeInput, { label: 'Deadline', value: INITIAL_VALUE, onChange }));
}

beforeEach(() => {
  vi.clearAllMocks();
});

describe('DateTimeInput on iOS', () => {
  it('reports the wall-clock time of the inline picker', () => {
    renderInput('ios');
    fireEvent(screen.getByLabelText('Deadline'), 'valueChange', {}, new Date(2030, 1, 3, 8, 30));
    expect(onChange).toHaveBeenCalledWith({ year: 2030, month: 2, day: 3, hour: 8, minute: 30 });
  });
});

describe('DateTimeInput on Android', () => {
  beforeEach(() => {
    renderInput('android');
    fireEvent.press(screen.getByLabelText(/^Deadline/));
  });

  it('asks for the time on the picked day', () => {
    const pickedDay = new Date(2030, 1, 3, 23, 59);
    getOpenDialog().onValueChange({}, pickedDay);
    expect(getOpenDialog()).toMatchObject({ mode: 'time', value: pickedDay });
    getOpenDialog().onValueChange({}, new Date(2030, 1, 3, 8, 30));
    expect(onChange).toHaveBeenLastCalledWith({
      year: 2030,
      month: 2,
      day: 3,
      hour: 8,
      minute: 30,
    });
  });

  it('keeps the picked day if the time dialog gives no value', () => {
    getOpenDialog().onValueChange({}, new Date(2030, 1, 3, 23, 59));
    expect(onChange).toHaveBeenCalledExactlyOnceWith({ ...INITIAL_VALUE, month: 2, day: 3 });
  });

  it('changes nothing if the date dialog gives no value', () => {
    expect(getOpenDialog()).toMatchObject({ mode: 'date', value: new Date(2030, 0, 15, 23, 59) });
    expect(onChange).not.toHaveBeenCalled();
  });
});
