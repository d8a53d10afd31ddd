import { fireEvent, render, screen } from '@testing-library/react-native';
import Toggle from './Toggle';

function tapToggle(props) {
    const onChange = jest.fn();
    render(<Toggle label="Keep awake" onChange={onChange} {...props} />);
    fireEvent.press(screen.getByRole('switch', { name: 'Keep awake' }));
    return onChange;
}

test('a tap asks for the other state', () => {
    expect(tapToggle({ value: true })).toHaveBeenCalledWith(false);
});

test('a busy toggle takes no tap', () => {
    expect(tapToggle({ value: true, isBusy: true })).not.toHaveBeenCalled();
});
