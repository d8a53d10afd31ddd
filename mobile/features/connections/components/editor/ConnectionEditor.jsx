import { Redirect } from 'expo-router';
import RemoteEditor from '../../../remote/components/RemoteEditor';
import useConnection from '../../hooks/useConnection';
import DirectEditor from './DirectEditor';

const EDITORS = { direct: DirectEditor, remote: RemoteEditor };

/** Edits the connection with this id, or without one makes a new connection of this mode. */
export default function ConnectionEditor({ connectionId, mode = 'direct', linkFields }) {
    const connection = useConnection(connectionId);
    const editedMode = connectionId ? connection?.mode : mode;
    if (!Object.hasOwn(EDITORS, editedMode)) {
        return <Redirect href="/connections" />;
    }
    const Editor = EDITORS[editedMode];
    return <Editor key={connectionId} connection={connection} linkFields={linkFields} />;
}
