import account from './account.json';
import alarms from './alarms.json';
import common from './common.json';
import connections from './connections.json';
import crash from './crash.json';
import kiosk from './kiosk.json';
import projects from './projects.json';
import push from './push.json';
import remote from './remote.json';
import runner from './runner.json';
import settings from './settings.json';
import errors from './errors';

export default { account, alarms, common, connections, crash, kiosk, projects, push, remote, runner, settings, errors };
