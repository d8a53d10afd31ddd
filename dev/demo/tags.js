const FLAG = { dataType: 'bool' };
const COMMAND = { dataType: 'bool', writable: true };
const TEMPERATURE = { dataType: 'int16', scale: 0.1, unit: '°C' };

/** The pump station's tags, but for their addresses. */
export const TAGS = [
    { id: 'level', name: 'Tank level', dataType: 'float32', unit: '%' },
    { id: 'inflow', name: 'Inflow', dataType: 'float32', unit: 'm³/h' },
    { id: 'outflow', name: 'Outflow', dataType: 'float32', unit: 'm³/h' },
    { id: 'pressure', name: 'Discharge pressure', dataType: 'float32', unit: 'bar' },
    { id: 'pumpedVolume', name: 'Pumped volume', dataType: 'int32', scale: 0.01, unit: 'm³' },
    { id: 'pump1Temperature', name: 'Pump 1 temperature', ...TEMPERATURE },
    { id: 'pump2Temperature', name: 'Pump 2 temperature', ...TEMPERATURE },
    { id: 'status', name: 'Station status', dataType: 'string', length: 20 },
    { id: 'levelSetpoint', name: 'Level set-point', dataType: 'float32', unit: '%', writable: true },
    { id: 'speedSetpoint', name: 'Pump speed', dataType: 'int16', unit: '%', writable: true },
    { id: 'pump1Run', name: 'Pump 1 run', ...COMMAND },
    { id: 'pump2Run', name: 'Pump 2 run', ...COMMAND },
    { id: 'inletOpen', name: 'Inlet valve open', ...COMMAND },
    { id: 'outletOpen', name: 'Outlet valve open', ...COMMAND },
    { id: 'drain', name: 'Drain tank', ...COMMAND },
    { id: 'resetTrip', name: 'Reset trip', ...COMMAND },
    { id: 'resetVolume', name: 'Reset volume', ...COMMAND },
    { id: 'pump1Running', name: 'Pump 1 running', ...FLAG },
    { id: 'pump2Running', name: 'Pump 2 running', ...FLAG },
    { id: 'inletIsOpen', name: 'Inlet valve is open', ...FLAG },
    { id: 'outletIsOpen', name: 'Outlet valve is open', ...FLAG },
    { id: 'tripped', name: 'Pumps tripped', ...FLAG },
];
