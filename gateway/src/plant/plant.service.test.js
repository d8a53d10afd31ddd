import { PlantService } from './plant.service.js';

test('Remote control goes off without waiting for the disk', async () => {
    const database = { save: async () => null };
    const plants = new PlantService({}, null, database);
    await plants.setRemoteControl(true);
    database.save = () => new Promise(() => null);

    plants.setRemoteControl(false);

    expect(plants.isRemoteControlOn).toBe(false);
});

test('Remote control stays off if "on" cannot be stored', async () => {
    const plants = new PlantService({}, null, { save: () => Promise.reject(new Error('The disk is full.')) });

    await expect(plants.setRemoteControl(true)).rejects.toThrow('The disk is full.');

    expect(plants.isRemoteControlOn).toBe(false);
});
