import { screen } from '@testing-library/react-native';
import { launchApp } from '../support/app/launchApp.jsx';

test('check 1: on a first launch, Start offers Remote and Direct and lists no connections', async () => {
    await launchApp();

    expect(await screen.findByRole('heading', { name: 'Add a connection' })).toBeOnTheScreen();
    const offered = screen.getAllByRole('button');
    expect(offered).toHaveLength(2);
    expect(offered[0]).toHaveAccessibleName('Remote via gateway');
    expect(offered[1]).toHaveAccessibleName('Direct panel');
});
