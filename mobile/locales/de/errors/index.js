import link from './link.json';
import logix from './logix.json';
import modbus from './modbus.json';
import opcua from './opcua.json';
import project from './project.json';
import remote from './remote.json';
import s7 from './s7.json';
import server from './server.json';
import wire from './wire.json';

export default { ...link, ...logix, ...modbus, ...opcua, ...project, ...remote, ...s7, ...server, ...wire };
