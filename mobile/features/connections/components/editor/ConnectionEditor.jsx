import { Redirect } from 'expo-router';
import { useState } from 'react';
import DiscardDialog from '../../../../components/DiscardDialog';
import RemoteEditor from '../../../remote/components/RemoteEditor';
import useConnection from '../../hooks/useConnection';
import useEditorLink from '../../hooks/useEditorLink';
import DirectEditor from './DirectEditor';

const EDITORS = { direct: DirectEditor, remote: RemoteEditor };

/** Edits the connection with the link's id, or without one makes a new connection of the link's mode. */
export default function ConnectionEditor() {
    const [hasUnsavedInput, setHasUnsavedInput] = useState(false);
    const link = useEditorLink(hasUnsavedInput);
    const { connectionId, mode = 'direct', ...linkFields } = link.params;
    const connection = useConnection(connectionId);
    const editedMode = connectionId ? connection?.mode : mode;
    if (!Object.hasOwn(EDITORS, editedMode)) {
        return <Redirect href="/connections" />;
    }
    const Editor = EDITORS[editedMode];
    return (
        <>
            <Editor
                key={link.query}
                connection={connection}
                linkFields={linkFields}
                onUnsavedChange={setHasUnsavedInput}
            />
            <DiscardDialog visible={link.isAnotherWaiting} onDiscard={link.followWaiting} onKeep={link.dropWaiting} />
        </>
    );
}
